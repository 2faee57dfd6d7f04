import {CODE_RESEND_DELAY} from '@douz/domain/rules/sign-in';
import {SECOND} from '@douz/domain/rules/time';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {justSent, type SentCode} from '../../store/pendingCode';
import {useResendCode} from '../../utils/hooks/auth';
import {useNow} from '../../utils/hooks/clock';
import {useErrorText} from '../../utils/hooks/errors';
import {Button} from '../Button/Button';
import {Text} from '../Text/Text';
import {toast} from '../Toast/toast';

interface Props {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
}

/** A countdown, then a button that sends another code. */
export function ResendCode({sent, onResent}: Props) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const resend = useResendCode();
  const now = useNow(SECOND);
  const seconds = Math.floor((sent.sentAt + CODE_RESEND_DELAY - now) / SECOND);

  async function sendAgain() {
    try {
      const challenge = await resend.mutateAsync({
        challengeId: sent.challengeId,
      });
      onResent(justSent(challenge, sent.contact));
      toast.success(t('auth.code.resent'));
    } catch (error) {
      toast.error(errorText(error));
    }
  }

  return (
    <View className="min-h-11 items-center justify-center">
      {seconds > 0 ? (
        <Text colour="ink-soft" centred>
          {t('auth.code.wait', {count: seconds})}
        </Text>
      ) : (
        <Button
          compact
          variant="text"
          label={t('auth.code.resend')}
          onPress={sendAgain}
        />
      )}
    </View>
  );
}
