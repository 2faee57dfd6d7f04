import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {toast} from '../../components/Toast/toast';
import {ApiError} from '../../services/http/ApiError';

/** Turns any error into a sentence that says what to do next. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => {
      const unexpected = t('errors.unexpected');
      if (!(error instanceof ApiError)) {
        return unexpected;
      }
      const wait = error.details.retryAfterSeconds;
      // Codes that only members' routes answer have no words here.
      return wait && error.code === 'rate_limited'
        ? t('errors.wait', {count: Math.ceil(wait / 60)})
        : t(`errors.${error.code}`, {
            defaultValue: unexpected,
            replace: error.details,
          });
    },
    [t],
  );
}

/** For an action that has no form or dialog to show its failure in. */
export function useFailureToast(): (error: unknown) => void {
  const errorText = useErrorText();
  return error => toast.error(errorText(error));
}
