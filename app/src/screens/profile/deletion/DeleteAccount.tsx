import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {useHardwareBack} from '../../../components/Screen/useHardwareBack';
import {QueryView} from '../../../components/State/QueryView';
import {useSubscriptions} from '../../../utils/hooks/subscriptions';
import {Consequences} from './Consequences';
import {OrderInTheWay} from './OrderInTheWay';
import {Reauthenticate} from './Reauthenticate';
import {TypeToConfirm} from './TypeToConfirm';

/** What will be lost, then the word, then the password. */
export function DeleteAccount() {
  const {t} = useTranslation();
  const subscriptions = useSubscriptions();
  const [step, setStep] = useState<'losses' | 'word' | 'password'>('losses');
  const startOver = () => setStep('losses');
  useHardwareBack(step !== 'losses', startOver);

  if (step === 'word') {
    return (
      <TypeToConfirm
        onBack={startOver}
        onConfirmed={() => setStep('password')}
      />
    );
  }
  if (step === 'password') {
    return <Reauthenticate onBack={startOver} />;
  }

  const unpaidOrderId = subscriptions.data?.find(
    ({status}) => status === 'pending_payment',
  )?.orderId;
  return (
    <ScrollScreen
      title={t('profile.deletion.title')}
      footer={
        subscriptions.data &&
        !unpaidOrderId && (
          <Button
            variant="danger"
            label={t('common.continue')}
            onPress={() => setStep('word')}
          />
        )
      }>
      <QueryView query={subscriptions}>
        {list =>
          unpaidOrderId ? (
            <OrderInTheWay orderId={unpaidOrderId} />
          ) : (
            <Consequences subscriptions={list} />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
