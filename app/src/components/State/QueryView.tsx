import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {hasCode} from '../../services/http/ApiError';
import {useErrorText} from '../../utils/hooks/errors';
import {Button} from '../Button/Button';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

interface Props<Data> {
  query: {data: Data | undefined; refetch: () => unknown} & Pick<
    UseQueryResult,
    'error'
  >;
  skeleton?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Data if there is any, however old; else the wait, or the cause and Retry. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: Props<Data>) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  if (query.data !== undefined) {
    return children?.(query.data);
  }
  if (!query.error) {
    return skeleton;
  }
  const isOffline = hasCode(query.error, 'offline');
  return (
    <EmptyState
      art={<EmptyArt name={isOffline ? 'offline' : 'error'} />}
      title={t('common.notLoaded')}
      message={errorText(query.error)}>
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}
