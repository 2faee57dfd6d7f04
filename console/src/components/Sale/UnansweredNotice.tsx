import {useTranslation} from 'react-i18next';
import {hasCode} from '../../services/http/ApiError';
import {Notice} from '../Notice/Notice';

/** Without an answer, the cashier cannot know whether the money was recorded. */
export function UnansweredNotice({error}: {error: unknown}) {
  const {t} = useTranslation();
  return (
    hasCode(error, 'offline', 'timeout', 'unavailable', 'server_error') && (
      <Notice tone="warning">{t('counter.cash.unanswered')}</Notice>
    )
  );
}
