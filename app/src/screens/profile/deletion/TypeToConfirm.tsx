import {compactCode} from '@douz/domain/text/digits';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {TextField} from '../../../components/Field/TextField';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {Warning} from './Warning';

const WORD = 'DELETE';

interface Props {
  onBack: () => void;
  onConfirmed: () => void;
}

export function TypeToConfirm({onBack, onConfirmed}: Props) {
  const {t} = useTranslation();
  const {control, watch} = useForm({defaultValues: {word: ''}});
  const isTyped = compactCode(watch('word')) === WORD;
  return (
    <ScrollScreen
      title={t('profile.deletion.title')}
      onBack={onBack}
      footer={
        <Button
          variant="danger"
          label={t('common.continue')}
          disabled={!isTyped}
          onPress={onConfirmed}
        />
      }>
      <Warning
        title={t('profile.deletion.sure')}
        message={t('profile.deletion.cardsStop')}
      />
      <TextField
        ltr
        autoFocus
        control={control}
        name="word"
        label={t('profile.deletion.typeWord', {word: WORD})}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => isTyped && onConfirmed()}
      />
    </ScrollScreen>
  );
}
