import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {Button} from '../Button/Button';
import {EmptyState} from './EmptyState';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow px-5 py-12">
      <EmptyState
        art={<EmptyArt name="error" />}
        title={t('common.crash.title')}
        message={t('common.crash.message')}>
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}
