import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {Surface} from '../../components/Surface/Surface';
import {Text} from '../../components/Text/Text';
import {useFormat} from '../../i18n/useFormat';
import type {ScreenProps} from '../../navigation/params';
import {useNetwork} from '../../utils/hooks/network';

/** The text ships with the app, so it can be read signed out and offline. */
export function LegalPage({route}: ScreenProps<'Terms' | 'Privacy'>) {
  const page = route.name === 'Terms' ? 'terms' : 'privacy';
  const {t} = useTranslation();
  const format = useFormat();
  const operator = useNetwork().data?.operator;
  const clauses: Record<string, {title: string; text: string}> = t(
    `legal.${page}.clauses`,
    {returnObjects: true},
  );

  return (
    <ScrollScreen title={t(`legal.${page}.title`)}>
      <Text colour="ink-soft">{t(`legal.${page}.lead`)}</Text>
      {Object.entries(clauses).map(([name, {title, text}]) => (
        <View key={name} className="gap-1 pt-2">
          <Text variant="section" aria-level={2}>
            {title}
          </Text>
          <Text selectable weight="regular" colour="ink-soft">
            {text}
          </Text>
        </View>
      ))}
      <Surface className="mt-2">
        <Text variant="section" aria-level={2}>
          {t('legal.operator')}
        </Text>
        <Text selectable colour="ink-soft">
          {operator
            ? [
                operator.name,
                operator.address,
                format.ltr(operator.email),
              ].join('\n')
            : t('legal.askAtCounter')}
        </Text>
      </Surface>
    </ScrollScreen>
  );
}
