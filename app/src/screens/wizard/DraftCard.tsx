import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-native/dist/esm/Edit2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button/Button';
import {Caption} from '../../components/Choice/Caption';
import {IconDisc} from '../../components/Icon/IconDisc';
import {Surface} from '../../components/Surface/Surface';
import {useFormat} from '../../i18n/useFormat';
import {setDraft, useWizard} from '../../store/wizard';
import {useFacilities} from '../../utils/hooks/catalogue';

/** The way back into a registration that was left half done. */
export function DraftCard() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const draft = useWizard(wizard => wizard.draft);
  const {data: facilities} = useFacilities();
  if (!draft || draft.step === 'plan') {
    return null;
  }

  const facility = facilities?.find(({id}) => id === draft.facilityId);
  return (
    <Surface>
      <View className="flex-row items-center gap-3">
        <IconDisc glyph={Edit2} tone="lime" />
        <Caption
          label={t(
            draft.renewSubscriptionIds
              ? 'wizard.draft.renewal'
              : 'wizard.draft.registration',
          )}
          detail={facility && format.name(facility.names)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          className="grow"
          label={t('wizard.draft.discard')}
          onPress={() => setDraft(null)}
        />
        <Button
          compact
          className="grow"
          label={t('wizard.draft.resume')}
          onPress={() => navigation.navigate('Wizard')}
        />
      </View>
    </Surface>
  );
}
