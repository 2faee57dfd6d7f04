import {capitalised} from '@douz/domain/format/dates';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useAccount} from '../../../utils/hooks/account';
import {useToday} from '../../../utils/hooks/clock';

export function Greeting() {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {data: account} = useAccount();

  return (
    <View className="gap-0.5">
      <Text variant="small" colour="ink-soft">
        {capitalised(format.date(today, 'withWeekday'))}
      </Text>
      <Text variant="heading" numberOfLines={2}>
        {account
          ? t('home.greeting', {name: account.fullName})
          : t('common.tabs.Home')}
      </Text>
    </View>
  );
}
