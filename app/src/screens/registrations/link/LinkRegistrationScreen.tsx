import {
  linkRequestSchema,
  type LinkRequest,
} from '@douz/domain/contracts/subscriptions';
import {zodResolver} from '@hookform/resolvers/zod';
import Lock1 from 'iconsax-react-native/dist/esm/Lock1';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyArt} from '../../../assets/empty/EmptyArt';
import {OnlineButton} from '../../../components/Button/OnlineButton';
import {HeroCard} from '../../../components/cards/HeroCard';
import {DateField} from '../../../components/Field/DateField';
import {TextField} from '../../../components/Field/TextField';
import {useSubmission} from '../../../components/Form/useSubmission';
import {Notice} from '../../../components/Notice/Notice';
import {LeaveGuard} from '../../../components/Screen/LeaveGuard';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {Text} from '../../../components/Text/Text';
import {toast} from '../../../components/Toast/toast';
import type {ScreenProps} from '../../../navigation/params';
import {hasCode} from '../../../services/http/ApiError';
import {useOnline} from '../../../utils/hooks/connection';
import {useLinkRegistration} from '../../../utils/hooks/subscriptions';
import {useLinkLock} from './useLinkLock';

export function LinkRegistrationScreen({
  navigation,
}: ScreenProps<'LinkRegistration'>) {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const link = useLinkRegistration();
  const {minutesLeft, lockFor} = useLinkLock();
  const isLocked = minutesLeft > 0;
  const form = useForm({
    resolver: zodResolver(linkRequestSchema),
    defaultValues: {reference: '', birthDate: ''},
  });

  async function send(request: LinkRequest) {
    try {
      const {id} = await link.mutateAsync(request);
      toast.success(t('link.done'));
      navigation.replace('Registration', {subscriptionId: id});
    } catch (error) {
      if (hasCode(error, 'link_locked') && error.details.retryAfterSeconds) {
        lockFor(error.details.retryAfterSeconds);
      } else if (
        hasCode(error, 'birth_date_mismatch') &&
        error.details.attemptsLeft
      ) {
        const message = t('link.mismatch', {count: error.details.attemptsLeft});
        form.setError('birthDate', {type: 'server', message});
      } else {
        throw error;
      }
    }
  }
  const {submit, isBusy, failure} = useSubmission(form, send, {
    reference_not_found: 'reference',
    already_linked: 'reference',
  });

  return (
    <ScrollScreen
      title={t('link.title')}
      footer={
        <>
          {failure !== undefined && isOnline && (
            <Notice tone="danger" message={failure} />
          )}
          {isLocked && (
            <Notice
              tone="danger"
              glyph={Lock1}
              message={t('errors.wait', {count: minutesLeft})}
            />
          )}
          <OnlineButton
            label={t('link.submit')}
            offlineReason={t('link.offline')}
            disabled={isLocked}
            busy={isBusy}
            onPress={submit}
          />
        </>
      }>
      <HeroCard hue="lime" className="flex-row items-center">
        <EmptyArt name={isLocked ? 'lock' : 'link'} width={100} />
        <Text variant="small" className="flex-1">
          {t('link.intro')}
        </Text>
      </HeroCard>
      <View className="gap-4 pt-2">
        <TextField
          ltr
          control={form.control}
          name="reference"
          label={t('registrations.reference')}
          hint={t('link.referenceHint')}
          placeholder="REG-XXXXXXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          readOnly={isLocked}
        />
        <DateField
          control={form.control}
          name="birthDate"
          label={t('fields.birthDate')}
          hint={t('link.birthDateHint')}
        />
      </View>
      <LeaveGuard when={form.formState.isDirty && !link.isSuccess} />
    </ScrollScreen>
  );
}
