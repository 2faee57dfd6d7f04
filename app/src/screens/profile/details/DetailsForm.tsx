import {
  accountChangeSchema,
  type Account,
} from '@douz/domain/contracts/account';
import {readablePhone} from '@douz/domain/text/phone';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import Mobile from 'iconsax-react-native/dist/esm/Mobile';
import Sms from 'iconsax-react-native/dist/esm/Sms';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DateField} from '../../../components/Field/DateField';
import {keyboards} from '../../../components/Field/keyboards';
import {TextField} from '../../../components/Field/TextField';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {useSubmission} from '../../../components/Form/useSubmission';
import {MenuRow} from '../../../components/Menu/MenuRow';
import {LeaveGuard} from '../../../components/Screen/LeaveGuard';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {toast} from '../../../components/Toast/toast';
import {useFormat} from '../../../i18n/useFormat';
import {useGoBack} from '../../../navigation/useGoBack';
import {useChangeAccount} from '../../../utils/hooks/account';
import {useHasSms} from '../../../utils/hooks/channels';

export function DetailsForm({account}: {account: Account}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const hasSms = useHasSms();
  const changeAccount = useChangeAccount();
  const form = useForm({
    resolver: zodResolver(accountChangeSchema),
    // Confirming another number changes the account under this form.
    values: {
      fullName: account.fullName,
      birthDate: account.birthDate,
      phone: readablePhone(account.phone),
    },
    resetOptions: {keepDirtyValues: true},
  });
  const submission = useSubmission(form, async change => {
    await changeAccount.mutateAsync(change);
    toast.success(t('profile.saved'));
    goBack();
  });

  return (
    <ScrollScreen
      title={t('profile.details.title')}
      footer={
        <SubmitButton submission={submission} label={t('common.save')} />
      }>
      <TextField
        control={form.control}
        name="fullName"
        label={t('fields.fullName')}
        {...keyboards.name}
        returnKeyType="done"
      />
      <DateField
        control={form.control}
        name="birthDate"
        label={t('fields.birthDate')}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('fields.phone')}
        hint={
          !form.formState.dirtyFields.phone && account.phoneConfirmed
            ? t('profile.details.confirmed')
            : undefined
        }
        {...keyboards.phone}
        returnKeyType="done"
      />
      <View className="gap-2">
        {hasSms && !account.phoneConfirmed && (
          <MenuRow
            glyph={Mobile}
            tone="warning"
            label={t('profile.contact.sms.title')}
            value={t('profile.details.whyConfirm')}
            onPress={() =>
              navigation.navigate('Contact', {
                channel: 'sms',
                identifier: form.getValues('phone'),
              })
            }
          />
        )}
        <MenuRow
          glyph={Sms}
          label={t('profile.contact.email.title')}
          value={format.contact(account.email)}
          onPress={() => navigation.navigate('Contact', {channel: 'email'})}
        />
      </View>
      <LeaveGuard when={submission.hasUnsaved} />
    </ScrollScreen>
  );
}
