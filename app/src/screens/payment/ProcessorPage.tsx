import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {Button} from '../../components/Button/Button';
import {EmptyState} from '../../components/State/EmptyState';
import {useDevice} from '../../device/DeviceProvider';
import {Waiting} from './Waiting';

interface Props {
  url: UseQueryResult<string | null>;
  onReturn: () => void;
}

/** The hosted page, with what shows while it loads and when it does not. */
export function ProcessorPage({url, onReturn}: Props) {
  const {t} = useTranslation();
  const {HostedPage} = useDevice();
  const {bottom} = useSafeAreaInsets();
  const [page, setPage] = useState<'loading' | 'shown' | 'failed'>('loading');

  function retry() {
    setPage('loading');
    return url.refetch();
  }

  if (page === 'failed' || url.isError) {
    return (
      <ScrollView contentContainerClassName="grow px-5">
        <EmptyState
          art={<EmptyArt name="offline" />}
          title={t('payment.page.failed.title')}
          message={t('payment.page.failed.message')}>
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </ScrollView>
    );
  }
  // A page that sets no ground expects white, in the dark theme too.
  return (
    <View className="flex-1 bg-code-paper" style={{marginBottom: bottom}}>
      {url.data ? (
        <HostedPage
          url={url.data}
          label={t('payment.page.title')}
          onLoad={() =>
            setPage(state => (state === 'failed' ? state : 'shown'))
          }
          onError={() => setPage('failed')}
          onReturn={onReturn}
        />
      ) : null}
      {page === 'loading' && (
        <View className="absolute inset-0 bg-page px-5">
          <Waiting
            title={t('payment.page.opening')}
            message={t('wizard.method.secure')}
          />
        </View>
      )}
    </View>
  );
}
