import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-native/dist/esm/DocumentText';
import Lock from 'iconsax-react-native/dist/esm/Lock';
import Logout from 'iconsax-react-native/dist/esm/Logout';
import People from 'iconsax-react-native/dist/esm/People';
import ReceiptItem from 'iconsax-react-native/dist/esm/ReceiptItem';
import ShieldTick from 'iconsax-react-native/dist/esm/ShieldTick';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import UserEdit from 'iconsax-react-native/dist/esm/UserEdit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Glow} from '../../components/Glow/Glow';
import {MenuRow} from '../../components/Menu/MenuRow';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {Section} from '../../components/Screen/Section';
import {useAccount} from '../../utils/hooks/account';
import {useBeneficiaries} from '../../utils/hooks/beneficiaries';
import {SignOutSheet} from '../auth/SignOutSheet';
import {LockSwitch} from '../lock/LockSwitch';
import {DataCopyRow} from './DataCopyRow';
import {HolderCard} from './HolderCard';
import {LanguageRow, ThemeRow} from './preferenceRows';

export function ProfileTab() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const account = useAccount();
  const {data: family} = useBeneficiaries();
  const [isSigningOut, setSigningOut] = useState(false);

  return (
    <ScrollScreen
      heading={t('common.tabs.Profile')}
      backdrop={<Glow hue="lime" />}
      onRefresh={account.refetch}>
      {account.data && <HolderCard account={account.data} />}
      <View className="gap-2">
        <MenuRow
          glyph={People}
          tone="lime"
          label={t('profile.family.title')}
          value={family && t('profile.family.size', {count: family.length})}
          onPress={() => navigate('Family')}
        />
        <MenuRow
          glyph={ReceiptItem}
          tone="violet"
          label={t('profile.invoices')}
          onPress={() => navigate('Invoices')}
        />
        <MenuRow
          glyph={UserEdit}
          tone="sky"
          label={t('profile.details.title')}
          onPress={() => navigate('Details')}
        />
      </View>
      <Section title={t('profile.settings')}>
        <View className="gap-2">
          <LanguageRow />
          <ThemeRow />
          <LockSwitch />
          <MenuRow
            glyph={Lock}
            label={t('profile.password.title')}
            onPress={() => navigate('ChangePassword')}
          />
        </View>
      </Section>
      <Section title={t('profile.rights')}>
        <View className="gap-2">
          <DataCopyRow />
          <MenuRow
            glyph={DocumentText}
            label={t('legal.terms.title')}
            onPress={() => navigate('Terms')}
          />
          <MenuRow
            glyph={ShieldTick}
            label={t('legal.privacy.title')}
            onPress={() => navigate('Privacy')}
          />
        </View>
      </Section>
      <View className="gap-2 pt-2">
        <MenuRow
          glyph={Logout}
          label={t('profile.signOut.label')}
          onPress={() => setSigningOut(true)}
        />
        <MenuRow
          glyph={Trash}
          tone="danger"
          label={t('profile.deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </View>
      <SignOutSheet
        open={isSigningOut}
        onClose={() => setSigningOut(false)}
        message={t('profile.signOut.message')}
      />
    </ScrollScreen>
  );
}
