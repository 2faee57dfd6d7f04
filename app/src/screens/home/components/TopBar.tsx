import Gift from 'iconsax-react-native/dist/esm/Gift';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LogoLockup} from '../../../assets/Logo';
import {IconButton} from '../../../components/Button/IconButton';
import {usePromotions} from '../../../utils/hooks/catalogue';
import {PromotionsSheet} from '../../facilities/promotions/PromotionsSheet';
import {HolderButton} from './HolderButton';

export function TopBar() {
  const {t} = useTranslation();
  const count = usePromotions().data?.length ?? 0;
  const [showsPromotions, setShowsPromotions] = useState(false);

  return (
    <View className="flex-row items-center justify-between px-5 py-3">
      <LogoLockup height={40} />
      <View className="flex-row gap-2">
        <IconButton
          variant="filled"
          glyph={Gift}
          dot={count > 0}
          label={
            count > 0
              ? `${t('home.promotions')} (${count})`
              : t('home.promotions')
          }
          onPress={() => setShowsPromotions(true)}
        />
        <HolderButton />
      </View>
      <PromotionsSheet
        open={showsPromotions}
        onClose={() => setShowsPromotions(false)}
      />
    </View>
  );
}
