import {facilitySchema} from '@douz/domain/contracts/catalogue';
import {groupDigits} from '@douz/domain/text/codes';
import {Buildings, SearchStatus} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {EmptyState} from '../../../components/State/EmptyState';
import {FailureState} from '../../../components/State/FailureState';
import {unbroken} from '../../../i18n/unbroken';
import {useFormat} from '../../../i18n/useFormat';
import {hasCode} from '../../../services/http/ApiError';

const placeSchema = facilitySchema.pick({names: true, cityNames: true});

interface Props {
  error: unknown;
  code: string;
  onRetry: () => void;
}

export function LookupFailure({error, code, onRetry}: Props) {
  const {t} = useTranslation();
  const {name, list, ltr} = useFormat();
  if (!hasCode(error, 'not_found', 'other_facility')) {
    return (
      <Card>
        <FailureState error={error} onRetry={onRetry} />
      </Card>
    );
  }
  const {data: place} = placeSchema.safeParse(error.details);
  const cause = place ? 'elsewhere' : 'unknown';
  return (
    <Card>
      <div role="alert">
        <EmptyState
          tone="warning"
          glyph={place ? Buildings : SearchStatus}
          title={t(`counter.collect.${cause}.title`)}
          message={t(`counter.collect.${cause}.message`, {
            code: ltr(unbroken(groupDigits(code))),
            facility: place && list([name(place.names), name(place.cityNames)]),
          })}
        />
      </div>
    </Card>
  );
}
