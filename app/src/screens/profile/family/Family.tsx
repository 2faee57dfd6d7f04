import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyArt} from '../../../assets/empty/EmptyArt';
import {Button} from '../../../components/Button/Button';
import {Glow} from '../../../components/Glow/Glow';
import {Plus} from '../../../components/Icon/marks';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import type {ScreenProps} from '../../../navigation/params';
import {useBeneficiaries} from '../../../utils/hooks/beneficiaries';
import {RelativeRow} from './RelativeRow';

export function Family({navigation}: ScreenProps<'Family'>) {
  const {t} = useTranslation();
  const family = useBeneficiaries();
  return (
    <ScrollScreen
      title={t('profile.family.title')}
      backdrop={<Glow hue="lime" />}
      onRefresh={family.refetch}
      footer={
        <Button
          glyph={Plus}
          label={t('profile.family.add')}
          onPress={() => navigation.navigate('BeneficiaryForm')}
        />
      }>
      <QueryView query={family}>
        {people => (
          <View className="gap-3">
            {people.map(person => (
              <RelativeRow
                key={person.id}
                person={person}
                onPress={() =>
                  navigation.navigate('BeneficiaryForm', {
                    beneficiaryId: person.id,
                  })
                }
              />
            ))}
          </View>
        )}
      </QueryView>
      {family.data?.length === 1 && (
        <EmptyState
          art={<EmptyArt name="family" />}
          title={t('profile.family.alone.title')}
          message={t('profile.family.alone.message')}
        />
      )}
    </ScrollScreen>
  );
}
