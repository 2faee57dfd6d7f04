import type {Subscription} from '@douz/domain/contracts/subscriptions';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {MemberAvatar} from '../../../components/cards/subscription/MemberAvatar';
import {Text} from '../../../components/Text/Text';

// Neither a long name nor large text may push the code off a small screen.
const LONG_NAME = 24;
const MOST_SCALE = 1.3;

interface Props {
  subscription: Subscription;
  end: ReactNode;
}

export function CardHolder({subscription, end}: Props) {
  const name = subscription.beneficiaryName;
  return (
    <View className="flex-row items-center gap-3">
      <MemberAvatar subscription={subscription} size={52} />
      <Text
        role="none"
        variant={name.length > LONG_NAME ? 'title' : 'heading'}
        numberOfLines={3}
        maxFontSizeMultiplier={MOST_SCALE}
        className="flex-1">
        {name}
      </Text>
      {end}
    </View>
  );
}
