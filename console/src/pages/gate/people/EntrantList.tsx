import type {EntrantMatches} from '@douz/domain/contracts/gate';
import {SearchStatus} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/State/EmptyState';
import {StandingBadge} from '../../../components/Subscription/StandingBadge';
import {useFormat} from '../../../i18n/useFormat';
import {FaceRow, type Choosing} from './FaceRow';

export function EntrantList({
  entrants,
  hasMore,
  onChoose,
}: EntrantMatches & Choosing) {
  const {t} = useTranslation();
  const {name} = useFormat();
  if (entrants.length === 0) {
    return (
      <div role="status">
        <EmptyState
          glyph={SearchStatus}
          tone="neutral"
          title={t('members.search.none')}
          message={t('members.search.noneHint')}
        />
      </div>
    );
  }
  return (
    <>
      {hasMore && (
        <p role="status" className="font-normal text-ink-soft">
          {t('members.search.more')}
        </p>
      )}
      <ul className="-mx-2">
        {entrants.map(entrant => (
          <FaceRow
            key={entrant.subscriptionId}
            face={entrant}
            details={[name(entrant.activity.names)]}
            onChoose={onChoose}>
            <StandingBadge {...entrant} />
          </FaceRow>
        ))}
      </ul>
    </>
  );
}
