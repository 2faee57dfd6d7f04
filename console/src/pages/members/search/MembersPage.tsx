import {Profile2User, SearchStatus} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation, useNavigate} from 'react-router';
import {ButtonLink} from '../../../components/Button/ButtonLink';
import {Card} from '../../../components/Card/Card';
import {SearchBox} from '../../../components/Field/SearchBox';
import {Page} from '../../../components/Page/Page';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {useMemberSearch} from '../../../utils/hooks/members';
import {MatchTable} from './MatchTable';

export function MembersPage() {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const [text, setText] = useState<string>(useLocation().state ?? '');
  const search = useMemberSearch(text);

  /** The browser's Back finds the search again, though no address holds a name. */
  async function open(id: string) {
    await navigate('.', {replace: true, state: text});
    await navigate(id);
  }

  return (
    <Page title={t('frame.sections.members')}>
      <Card>
        <SearchBox
          autoFocus
          label={t('members.search.label')}
          value={text}
          onChange={setText}
        />
        {search ? (
          <QueryView query={search}>
            {({members, hasMore}) => (
              <>
                <p
                  role="status"
                  className={members.length > 0 ? 'text-ink-soft' : 'sr-only'}>
                  {hasMore
                    ? t('members.search.more')
                    : t('members.search.count', {count: members.length})}
                </p>
                {members.length > 0 ? (
                  <MatchTable members={members} onOpen={open} />
                ) : (
                  <EmptyState
                    glyph={SearchStatus}
                    tone="neutral"
                    title={t('members.search.none')}
                    message={t('members.search.noneHint')}>
                    <ButtonLink
                      href="/counter?tab=register"
                      variant="secondary">
                      {t('members.newRegistration')}
                    </ButtonLink>
                  </EmptyState>
                )}
              </>
            )}
          </QueryView>
        ) : (
          <EmptyState
            glyph={Profile2User}
            title={t('members.search.start')}
            message={t('members.search.startHint')}
          />
        )}
      </Card>
    </Page>
  );
}
