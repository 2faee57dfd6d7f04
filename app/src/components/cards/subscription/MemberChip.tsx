import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {View} from 'react-native';
import {Text} from '../../Text/Text';
import {MemberAvatar} from './MemberAvatar';

export function MemberChip({subscription}: {subscription: Subscription}) {
  return (
    <View className="max-w-full shrink flex-row items-center gap-2">
      <MemberAvatar subscription={subscription} size={32} />
      <Text className="shrink">{subscription.beneficiaryName}</Text>
    </View>
  );
}
