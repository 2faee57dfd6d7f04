import {newGateSchema} from '@douz/domain/contracts/gate';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {Dialog} from '../../../components/Dialog/Dialog';
import {TextField} from '../../../components/Field/TextField';
import {FormDialog} from '../../../components/Form/FormDialog';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {Notice} from '../../../components/Notice/Notice';
import {useAddGate} from '../../../utils/hooks/gate';
import {SecretLine} from './SecretLine';

export function NewGateDialog({
  facilityId,
  onClose,
}: {
  facilityId: string;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const form = useSchemaForm(newGateSchema, {facilityId, name: ''});
  const {data: gate, mutateAsync: add} = useAddGate();

  return gate ? (
    <Dialog
      title={t('gate.keys.readyTitle', {name: gate.name})}
      onClose={onClose}
      footer={<Button onPress={() => onClose()}>{t('common.done')}</Button>}>
      <Notice tone="warning" title={t('gate.keys.shownOnce')}>
        {t('gate.keys.shownOnceHint')}
      </Notice>
      <SecretLine kind="key" value={gate.key} />
      <SecretLine kind="address" value={gate.vguangUrl} />
    </Dialog>
  ) : (
    <FormDialog
      staysOpen
      title={t('gate.keys.add')}
      submitLabel={t('common.add')}
      form={form}
      onSubmit={values => add(values)}
      onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('gate.keys.name')}
        hint={t('gate.keys.nameHint')}
      />
    </FormDialog>
  );
}
