import type {FacilityOutline} from '@douz/domain/contracts/managed-catalogue';
import {useTranslation} from 'react-i18next';
import {ActivityPicture} from '../../../assets/ActivityPicture';
import {Badge} from '../../../components/Badge/Badge';
import {Icon} from '../../../components/Icon/Icon';
import {ChevronNext} from '../../../components/Icon/marks';
import {Captioned} from '../../../components/Table/Captioned';
import type {TableColumn} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {useManagedActivities} from '../../../utils/hooks/catalogue';

const MOST_PICTURES = 6;
const TONES = {
  archived: 'neutral',
  closed: 'warning',
  empty: 'sky',
  onSale: 'success',
} as const;

function stateOf({archived, closedToday, planCount}: FacilityOutline) {
  if (archived || closedToday) {
    return archived ? 'archived' : 'closed';
  }
  return planCount > 0 ? 'onSale' : 'empty';
}

export function useOutlineColumns(): TableColumn<FacilityOutline>[] {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: activities = []} = useManagedActivities();

  function picturesOf({activityIds}: FacilityOutline) {
    const offered = activities.filter(({id}) => activityIds.includes(id));
    return (
      <span className="flex flex-wrap items-center gap-1 text-small text-ink-soft max-sm:justify-end">
        {offered.slice(0, MOST_PICTURES).map(({id, icon, names}) => (
          <span
            key={id}
            role="img"
            aria-label={format.name(names)}
            title={format.name(names)}>
            <ActivityPicture icon={icon} size={32} />
          </span>
        ))}
        {offered.length > MOST_PICTURES && (
          <bdi>+{offered.length - MOST_PICTURES}</bdi>
        )}
      </span>
    );
  }

  return [
    {
      header: t('fields.facility'),
      cell: ({names, cityNames}) => (
        <Captioned
          title={format.name(names)}
          caption={format.name(cityNames)}
        />
      ),
    },
    {header: t('catalogue.activities.tab'), cell: picturesOf},
    {
      header: t('catalogue.plans.tab'),
      cell: row => format.number(row.planCount),
      end: true,
    },
    {
      header: t('catalogue.slots.tab'),
      cell: row => format.number(row.slotCount),
      end: true,
    },
    {
      header: t('catalogue.facilities.state'),
      bare: true,
      cell: row => (
        <span className="flex items-center gap-2">
          <Badge tone={TONES[stateOf(row)]}>
            {t(`catalogue.facilities.states.${stateOf(row)}`)}
          </Badge>
          <Icon glyph={ChevronNext} mirrored className="text-ink-hint" />
        </span>
      ),
    },
  ];
}
