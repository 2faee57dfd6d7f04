import {problemOf} from '@douz/domain/failures/fields';
import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import type {PropsWithChildren} from 'react';
import type {FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../Icon/Icon';
import {useAnnouncement} from '../Notice/useAnnouncement';
import {Text} from '../Text/Text';

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: FieldError;
}

/** A label, the control, and a line kept for its error so that nothing jumps. */
export function FieldFrame({label, hint, error, children}: Props) {
  const {t} = useTranslation();
  // A schema's message is a key. The server's refusals come translated.
  const problem =
    error?.type === 'server'
      ? error.message
      : error && t(`fields.problems.${problemOf(error.message)}`);
  useAnnouncement(problem && t('fields.announcement', {label, problem}));

  // The kept line takes the place of half the page's gap.
  return (
    <View className="-mb-2 gap-1">
      <Text aria-hidden variant="title">
        {label}
      </Text>
      {children}
      {problem ? (
        <View role="alert" className="min-h-5 flex-row gap-1">
          <Icon glyph={InfoCircle} size={16} colour="danger-ink" />
          <Text variant="small" colour="danger-ink" className="flex-1">
            {problem}
          </Text>
        </View>
      ) : (
        <Text
          variant="small"
          weight="regular"
          colour="ink-hint"
          className="min-h-5">
          {hint}
        </Text>
      )}
    </View>
  );
}
