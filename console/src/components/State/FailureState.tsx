import {CloudCross} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../utils/hooks/errors';
import {Button} from '../Button/Button';
import {EmptyState} from './EmptyState';

export function FailureState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return (
    <div role="alert">
      <EmptyState
        glyph={CloudCross}
        tone="danger"
        title={t('common.notLoaded')}
        message={errorText(error)}>
        <Button onPress={() => onRetry()}>{t('common.retry')}</Button>
      </EmptyState>
    </div>
  );
}
