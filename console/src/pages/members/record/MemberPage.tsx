import {SearchStatus} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {ButtonLink} from '../../../components/Button/ButtonLink';
import {Page} from '../../../components/Page/Page';
import {EmptyCard} from '../../../components/State/EmptyCard';
import {QueryView} from '../../../components/State/QueryView';
import {hasCode} from '../../../services/http/ApiError';
import {useMember} from '../../../utils/hooks/members';
import {IdentityCard} from './IdentityCard';
import {MemberTabs} from './MemberTabs';
import {RegisterAgainButton} from './RegisterAgainButton';

export function MemberPage() {
  const {t} = useTranslation();
  const {id = ''} = useParams();
  const query = useMember(id);
  const {data, error} = query;
  return (
    <Page
      back="/members"
      title={data?.fullName ?? t('members.member')}
      actions={data && <RegisterAgainButton member={data} />}>
      {hasCode(error, 'not_found', 'invalid_input') ? (
        <EmptyCard
          glyph={SearchStatus}
          tone="neutral"
          title={t('members.missing')}
          message={t('members.missingHint')}>
          <ButtonLink href="/members">{t('members.search.start')}</ButtonLink>
        </EmptyCard>
      ) : (
        <QueryView query={query}>
          {member => (
            <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[20rem_minmax(0,1fr)] xl:gap-6">
              <IdentityCard member={member} />
              <MemberTabs member={member} />
            </div>
          )}
        </QueryView>
      )}
    </Page>
  );
}
