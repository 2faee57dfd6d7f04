import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import {StyleSheet, View} from 'react-native';
import {shadows} from '../../theme/shadows';
import {TabPill} from './TabPill';

const LEAST_LIFT = 16;

export function FloatingTabs({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={({nativeEvent}) => reportHeight?.(nativeEvent.layout.height)}
      className="column absolute bottom-0 px-2 min-[360px]:px-[18px]"
      style={[
        styles.passThrough,
        {paddingBottom: Math.max(insets.bottom + 4, LEAST_LIFT)},
      ]}>
      <View
        role="tablist"
        className="flex-row rounded-full border border-rim bg-raised p-1.5 min-[360px]:p-2"
        style={shadows.floating}>
        {state.routes.map(({key, name}, place) => {
          const {title = name, tabBarIcon} = descriptors[key]?.options ?? {};
          const focused = place === state.index;
          const open = () => {
            const press = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!focused && !press.defaultPrevented) {
              navigation.navigate(name);
            }
          };
          return (
            <TabPill key={key} label={title} selected={focused} onPress={open}>
              {tabBarIcon?.({focused, color: '', size: 24})}
            </TabPill>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({passThrough: {pointerEvents: 'box-none'}});
