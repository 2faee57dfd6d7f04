import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../utils/hooks/errors';
import {Button} from '../Button/Button';
import {Notice} from '../Notice/Notice';
import {FailureState} from './FailureState';
import {Skeleton} from './Skeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data, or why it is not there. Data that failed to refresh says so. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: Props<Data>) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const {data, error, refetch} = query;
  if (data === undefined) {
    return error ? <FailureState error={error} onRetry={refetch} /> : skeleton;
  }
  return (
    <>
      {error && (
        <Notice tone="warning" title={t('common.outOfDate')}>
          <p>{errorText(error)}</p>
          <Button
            className="mt-3"
            isPending={query.isFetching}
            onPress={() => refetch()}>
            {t('common.retry')}
          </Button>
        </Notice>
      )}
      {children(data)}
    </>
  );
}
