import {randomUUID} from 'node:crypto';
import {MOST_BANDS} from '@douz/domain/contracts/catalogue-drafts';
import type {
  ManagedFacility,
  ManagedPlan,
} from '@douz/domain/contracts/managed-catalogue';
import {groupsOf, type Group} from '@douz/domain/lists/groups';
import type {Fault} from '@douz/domain/rules/catalogue/faults';
import {inAgeOrder, planFaults} from '@douz/domain/rules/catalogue/offer';
import {foldText} from '@douz/domain/text/search';
import type {Findings, Row} from '../findings';
import {checkAgreement} from './agreement';
import {mergedNames} from './changes';
import type {PlanValues} from './readers';
import {reviseActivity} from './revise-activity';
import type {Revision} from './revision';

const TERMS = ['durationMonths', 'slotsPerWeek'] as const;

interface BandRow extends Row<PlanValues> {
  facility: ManagedFacility;
  activityId: string;
  known: ManagedPlan | undefined;
}

function locate(row: Row<PlanValues>, revision: Revision): BandRow | undefined {
  const facility = revision.directory.facilityOf(row);
  const activity = reviseActivity(row, revision);
  if (!facility || !activity) {
    return undefined;
  }
  const [known, namesake] = revision.directory.plansNamed(
    facility,
    activity.id,
    row.values.plan,
  );
  return namesake
    ? revision.findings.refuse(row, 'plan', 'ambiguous_name')
    : {...row, facility, activityId: activity.id, known};
}

function report(
  {code, field}: Fault,
  rows: readonly BandRow[],
  findings: Findings,
): void {
  const [name, band] = field.split('.');
  const row = rows[Number(band ?? 0)];
  const column = band ? 'minAge' : TERMS.find(term => term === name);
  if (row) {
    findings.refuse(row, column ?? 'plan', code);
  }
}

function revisePlan(rows: Group<BandRow>, {changes, findings}: Revision): void {
  const [{facility, activityId, known, values}] = rows;
  // A row that is there twice gives its band once.
  const bandRows = groupsOf(rows, ({values: band}) =>
    [band.minAge, band.maxAge, band.price].join(),
  ).map(([row]) => row);
  const oneTooMany = bandRows[MOST_BANDS];
  if (oneTooMany) {
    return findings.refuse(oneTooMany, 'plan', 'too_many_bands', MOST_BANDS);
  }
  const terms = {
    activityId,
    names: mergedNames(
      known?.names,
      values.plan,
      rows.map(row => row.values.planAr).find(Boolean),
      rows.map(row => row.values.planEn).find(Boolean),
    ),
    durationMonths: values.durationMonths,
    slotsPerWeek: values.slotsPerWeek,
  };
  const priceBands = bandRows.map(({values: {minAge, maxAge, price}}) => ({
    minAge,
    maxAge,
    price,
  }));
  checkAgreement(rows, TERMS, findings);
  planFaults(
    {...terms, id: known?.id, priceBands, slotIds: []},
    facility,
  ).forEach(fault => report(fault, bandRows, findings));

  const plan = {...terms, priceBands: inAgeOrder(priceBands)};
  if (known) {
    changes.plans.update(known, plan);
  } else {
    changes.plans.add(facility.plans, {
      ...plan,
      id: randomUUID(),
      facilityId: facility.id,
      archived: false,
      sold: false,
    });
  }
}

/** A plan is known by its facility, activity and name, and has a row for each age band. */
export function revisePlans(
  rows: readonly Row<PlanValues>[],
  revision: Revision,
): void {
  const groups = groupsOf(
    rows.flatMap(row => locate(row, revision) ?? []),
    ({known, facility, activityId, values}) =>
      known?.id ?? facility.id + activityId + foldText(values.plan),
  );
  groups.forEach(group => revisePlan(group, revision));
}
