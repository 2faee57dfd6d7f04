import {wallClockAt} from '@douz/domain/rules/time';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge/Badge';
import {Tick} from '../../../components/Icon/marks';
import {QueryView} from '../../../components/State/QueryView';
import {Skeleton} from '../../../components/State/Skeleton';
import {useZone} from '../../../utils/hooks/clock';
import {useAttendees} from '../../../utils/hooks/gate';
import {FaceRow, type Choosing} from './FaceRow';

interface Props extends Choosing {
  facilityId: string;
  sessionId: string;
}

export function AttendeeList({facilityId, sessionId, onChoose}: Props) {
  const {t} = useTranslation();
  const zone = useZone();
  const query = useAttendees(facilityId, sessionId);
  return (
    <div className="border-t border-hairline">
      <QueryView
        query={query}
        skeleton={
          <div className="p-2">
            <Skeleton height={40} count={2} />
          </div>
        }>
        {attendees =>
          attendees.length === 0 ? (
            <p className="p-3 font-normal text-ink-soft">
              {t('gate.roster.noOneYet')}
            </p>
          ) : (
            <ul>
              {attendees.map(({enteredAt, ...face}) => (
                <FaceRow
                  key={face.subscriptionId}
                  face={face}
                  onChoose={onChoose}>
                  {enteredAt && (
                    <Badge tone="success" glyph={Tick}>
                      <span className="sr-only">
                        {t('members.visits.granted')}
                      </span>
                      {wallClockAt(Date.parse(enteredAt), zone).time}
                    </Badge>
                  )}
                </FaceRow>
              ))}
            </ul>
          )
        }
      </QueryView>
    </div>
  );
}
