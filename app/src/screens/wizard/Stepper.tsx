import clsx from 'clsx';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Card from 'iconsax-react-native/dist/esm/Card';
import Profile2User from 'iconsax-react-native/dist/esm/Profile2User';
import ReceiptText from 'iconsax-react-native/dist/esm/ReceiptText';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type Glyph} from '../../components/Icon/Icon';
import {useAnnouncement} from '../../components/Notice/useAnnouncement';
import {Text} from '../../components/Text/Text';
import type {Step} from '../../models/draft';

const GLYPHS: Record<Step, Glyph> = {
  plan: Ticket,
  slots: Calendar,
  people: Profile2User,
  summary: ReceiptText,
  method: Card,
};

export function Stepper({
  steps,
  current,
}: {
  steps: readonly Step[];
  current: Step;
}) {
  const {t} = useTranslation();
  const number = steps.indexOf(current) + 1;
  const name = t(`wizard.steps.${current}`);
  const progress = t('wizard.progress', {number, total: steps.length, name});
  useAnnouncement(progress);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={progress}
      aria-valuemin={0}
      aria-valuenow={number}
      aria-valuemax={steps.length}
      className="flex-row items-center gap-1.5">
      {steps.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && (
            <View
              className={clsx(
                'h-px min-w-1 flex-1',
                index < number
                  ? 'bg-success opacity-100'
                  : 'bg-outline opacity-40',
              )}
            />
          )}
          <View
            className={clsx(
              'min-h-9 flex-row items-center gap-1.5 rounded-full',
              step === current && 'shrink bg-success-tint px-2.5',
            )}>
            <Icon
              glyph={GLYPHS[step]}
              size={20}
              colour={index < number ? 'success-ink' : 'outline'}
            />
            {step === current && (
              <Text
                variant="small"
                weight="semibold"
                colour="success-ink"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className="shrink">
                {name}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
