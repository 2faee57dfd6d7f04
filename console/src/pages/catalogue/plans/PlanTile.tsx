import type {
  ManagedFacility,
  ManagedPlan,
} from '@douz/domain/contracts/managed-catalogue';
import {isLive} from '@douz/domain/rules/catalogue/faults';
import {Archive, Warning2} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge/Badge';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {cataloguePaths} from '../../../routes/catalogue';
import type {FacilityProps} from '../parts/props';
import {Tile} from '../parts/Tile';
import {UpkeepMenu} from '../parts/UpkeepMenu';
import {PlanDialog} from './PlanDialog';

function Availability({
  plan,
  facility,
}: {
  plan: ManagedPlan;
  facility: ManagedFacility;
}) {
  const {t} = useTranslation();
  const count = facility.slots.filter(
    slot => isLive(slot) && slot.planIds.includes(plan.id),
  ).length;
  if (plan.archived) {
    return <Badge glyph={Archive}>{t('catalogue.plans.archived')}</Badge>;
  }
  if (count < plan.slotsPerWeek) {
    return (
      <Badge tone="warning" glyph={Warning2}>
        {t('catalogue.plans.tooFewSlots')}
      </Badge>
    );
  }
  return (
    <Badge tone="lime">
      {plan.slotsPerWeek > 0
        ? t('catalogue.plans.slotsOffered', {count})
        : t('catalogue.plans.inOpeningHours')}
    </Badge>
  );
}

export function PlanTile(props: FacilityProps & {plan: ManagedPlan}) {
  const {plan, facility} = props;
  const format = useFormat();
  const words = useCatalogueWords();
  const name = format.name(plan.names);
  return (
    <Tile
      title={name}
      caption={`${words.duration(plan.durationMonths)} · ${words.rhythm(plan.slotsPerWeek)}`}
      menu={
        <UpkeepMenu
          list={cataloguePaths.plans(facility.id)}
          name={name}
          item={plan}>
          {close => <PlanDialog {...props} onClose={close} />}
        </UpkeepMenu>
      }>
      <dl className="flex flex-1 flex-col gap-2 border-t border-dashed border-hairline pt-3">
        {plan.priceBands.map(band => (
          <div key={band.minAge} className="flex justify-between gap-3">
            <dt className="font-normal text-ink-soft">{words.ages(band)}</dt>
            <dd className="font-semibold text-violet-ink">
              {format.amount(band.price)}
            </dd>
          </div>
        ))}
      </dl>
      <Availability plan={plan} facility={facility} />
    </Tile>
  );
}
