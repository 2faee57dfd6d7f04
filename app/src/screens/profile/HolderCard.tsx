import type {Account} from '@douz/domain/contracts/account';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar/Avatar';
import {HeroCard} from '../../components/cards/HeroCard';
import {Text} from '../../components/Text/Text';
import {useFormat} from '../../i18n/useFormat';
import {useHolder} from '../../utils/hooks/beneficiaries';

export function HolderCard({account}: {account: Account}) {
  const photoUrl = useHolder()?.photoUrl;
  const format = useFormat();
  return (
    <HeroCard>
      <View className="flex-row items-center gap-4">
        <Avatar name={account.fullName} photoUrl={photoUrl} size={64} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" aria-level={2}>
            {account.fullName}
          </Text>
          <Text variant="small" colour="ink-soft" numberOfLines={1}>
            {format.contact(account.email)}
          </Text>
          <Text variant="small" colour="ink-soft">
            {format.contact(account.phone)}
          </Text>
        </View>
      </View>
    </HeroCard>
  );
}
