import {Calendar} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {useFormat} from '../../../i18n/useFormat';
import {useRoster} from '../../../utils/hooks/gate';
import {AttendeeList} from './AttendeeList';
import type {Choosing} from './FaceRow';
import {SessionFold} from './SessionFold';

export function RosterList({
  facilityId,
  onChoose,
}: Choosing & {facilityId: string}) {
  const {t} = useTranslation();
  const {name} = useFormat();
  const roster = useRoster(facilityId);
  return (
    <>
      <h2 className="mt-2 text-section">{t('gate.roster.title')}</h2>
      <QueryView query={roster}>
        {({closedFor, sessions}) =>
          sessions.length === 0 ? (
            <EmptyState
              glyph={Calendar}
              tone={closedFor ? 'warning' : 'neutral'}
              title={t(closedFor ? 'gate.roster.closed' : 'gate.roster.empty')}
              message={closedFor ? name(closedFor) : t('gate.roster.emptyHint')}
            />
          ) : (
            sessions.map(session => (
              <SessionFold key={session.id} session={session}>
                <AttendeeList
                  facilityId={facilityId}
                  sessionId={session.id}
                  onChoose={onChoose}
                />
              </SessionFold>
            ))
          )
        }
      </QueryView>
    </>
  );
}
