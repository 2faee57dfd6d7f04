import {hues} from '@douz/domain/look/colours';
import {useNavigation} from '@react-navigation/native';
import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import {Avatar} from '../../../components/Avatar/Avatar';
import {useHolder} from '../../../utils/hooks/beneficiaries';

export function HolderButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ringId = useId();
  const holder = useHolder();

  return (
    <Pressable
      role="button"
      aria-label={t('home.account')}
      onPress={() => navigation.navigate('Tabs', {screen: 'Profile'})}
      className="h-12 w-12 items-center justify-center active:opacity-60">
      <View aria-hidden className="absolute inset-0">
        <Svg width={48} height={48}>
          <Defs>
            <LinearGradient id={ringId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset={0.15} stopColor={hues.violet} />
              <Stop offset={0.85} stopColor={hues.lime} />
            </LinearGradient>
          </Defs>
          <Circle
            cx={24}
            cy={24}
            r={23}
            fill="none"
            strokeWidth={2}
            stroke={`url(#${ringId})`}
          />
        </Svg>
      </View>
      <Avatar
        name={holder?.fullName ?? ''}
        photoUrl={holder?.photoUrl}
        size={40}
      />
    </Pressable>
  );
}
