import {
  codeAnswerSchema,
  type Challenge,
  type CodeAnswer,
} from '@douz/domain/contracts/auth';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {hasCode} from '../../services/http/ApiError';
import {useSubmission} from './useSubmission';

const codeSchema = codeAnswerSchema.pick({code: true});

/** A form with a one-time code as its only field. */
export function useCodeForm(
  {challengeId}: Challenge,
  verify: (answer: CodeAnswer) => Promise<unknown>,
) {
  const form = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: {code: ''},
    // A code is not too short while it is still being typed.
    reValidateMode: 'onSubmit',
  });

  async function send({code}: {code: string}) {
    try {
      await verify({challengeId, code});
    } catch (error) {
      if (hasCode(error, 'wrong_code')) {
        form.setValue('code', '');
      }
      throw error;
    }
  }

  return {form, submission: useSubmission(form, send, {wrong_code: 'code'})};
}
