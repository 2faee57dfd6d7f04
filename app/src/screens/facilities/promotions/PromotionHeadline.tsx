import type {Promotion} from '@douz/domain/contracts/catalogue';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';

/** The discount, the title, the dates and how to get it. */
export function PromotionHeadline({
  promotion,
  children,
}: PropsWithChildren<{promotion: Promotion}>) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <View className="min-h-16 min-w-16 items-center justify-center rounded-[20px] bg-mauve-tint px-2">
        <Text variant="section" role="none" colour="mauve-ink">
          {format.ltr(
            t('promotions.percentOff', {percent: promotion.percentOff}),
          )}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <Text variant="title">{format.name(promotion.titles)}</Text>
        <Text variant="small" colour="ink-soft">
          {t('promotions.validity', {
            start: format.date(promotion.validFrom, 'dayAndMonth'),
            end: format.date(promotion.validTo),
          })}
        </Text>
        <Text variant="small" colour="mauve-ink">
          {t(
            promotion.needsCode
              ? 'promotions.needsCode'
              : 'promotions.automatic',
          )}
        </Text>
        {children}
      </View>
    </View>
  );
}
