import type {ManagedFacility} from '@douz/domain/contracts/managed-catalogue';
import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {Card} from '../../../components/Card/Card';
import {Icon} from '../../../components/Icon/Icon';
import {Tick} from '../../../components/Icon/marks';
import {Captioned} from '../../../components/Table/Captioned';

function stepsOf({openingHours, plans, slots}: ManagedFacility) {
  const needsNoSlots =
    plans.length > 0 && plans.every(plan => plan.slotsPerWeek === 0);
  return [
    {tab: 'hours', isDone: openingHours.length > 0},
    {tab: 'plans', isDone: plans.length > 0},
    {tab: 'slots', isDone: slots.length > 0 || needsNoSlots},
  ] as const;
}

/** Leads a new facility to its first sale, then disappears. */
export function OpeningSteps({facility}: {facility: ManagedFacility}) {
  const {t} = useTranslation();
  const steps = stepsOf(facility);
  if (steps.every(step => step.isDone)) {
    return null;
  }
  return (
    <Card title={t('catalogue.steps.title')} className="border-violet">
      <ol className="grid gap-x-4 gap-y-1 md:grid-cols-3">
        {steps.map(({tab, isDone}, index) => (
          <li key={tab}>
            <Link
              replace
              to={`?tab=${tab}`}
              className="pressable flex min-h-11 items-center gap-3 rounded-2xl">
              <span
                className={clsx(
                  'grid size-9 shrink-0 place-items-center rounded-full font-bold',
                  isDone
                    ? 'bg-lime text-on-hue'
                    : 'bg-violet-tint text-violet-ink',
                )}>
                {isDone ? <Icon glyph={Tick} /> : index + 1}
              </span>
              <Captioned
                title={t(`catalogue.steps.${tab}`)}
                caption={t(isDone ? 'common.done' : 'catalogue.steps.toDo')}
              />
            </Link>
          </li>
        ))}
      </ol>
    </Card>
  );
}
