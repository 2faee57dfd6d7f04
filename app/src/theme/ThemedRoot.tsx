import {palettes} from '@douz/domain/look/colours';
import {colorScheme, vars} from 'nativewind';
import {useEffect, type PropsWithChildren} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';
import {Directed} from '../i18n/Directed';
import {useLanguage} from '../i18n/useLanguage';
import {useChosenTheme} from '../store/preferences';
import {SchemeContext} from './useTheme';

const variables = {light: vars(palettes.light), dark: vars(palettes.dark)};

/** Gives everything inside it the chosen colours and reading direction. */
export function ThemedRoot({children}: PropsWithChildren) {
  const theme = useChosenTheme();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const {direction} = useLanguage();

  // The keyboard and the system's pickers follow too.
  useEffect(() => colorScheme.set(theme), [theme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1" style={variables[scheme]}>
        <Directed
          direction={direction}
          className="flex-1 overflow-hidden bg-page">
          {children}
        </Directed>
      </View>
    </SchemeContext>
  );
}
