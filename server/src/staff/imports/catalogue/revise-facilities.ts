import {randomUUID} from 'node:crypto';
import type {ManagedFacility} from '@douz/domain/contracts/managed-catalogue';
import {groupsOf} from '@douz/domain/lists/groups';
import {WEEK_FROM_MONDAY} from '@douz/domain/rules/calendar';
import {
  hoursFaults,
  inWeekOrder,
} from '@douz/domain/rules/catalogue/facilities';
import {foldText} from '@douz/domain/text/search';
import type {Row} from '../findings';
import {checkAgreement} from './agreement';
import {mergedNames} from './changes';
import type {FacilityValues} from './readers';
import type {Revision} from './revision';

const DAY_COLUMNS = WEEK_FROM_MONDAY.map(weekday => `day${weekday}` as const);

function detailsOf(values: FacilityValues, known?: ManagedFacility) {
  const address =
    values.address ??
    known?.address?.fr ??
    values.addressAr ??
    values.addressEn;
  return {
    names: mergedNames(
      known?.names,
      values.facility,
      values.facilityAr,
      values.facilityEn,
    ),
    cityNames: mergedNames(
      known?.cityNames,
      values.city,
      values.cityAr,
      values.cityEn,
    ),
    address: address
      ? mergedNames(
          {...known?.address, fr: address},
          address,
          values.addressAr,
          values.addressEn,
        )
      : null,
    phone: values.phone ?? known?.phone ?? null,
    lat: values.lat,
    lng: values.lng,
    openingHours: inWeekOrder(
      WEEK_FROM_MONDAY.flatMap(weekday =>
        values[`day${weekday}`].map(range => ({weekday, ...range})),
      ),
    ),
  };
}

function reviseFacility(
  row: Row<FacilityValues>,
  {directory, changes, findings, caller}: Revision,
): void {
  const [known, namesake] = directory.facilitiesNamed(row);
  if (namesake || (!known && caller.facilityId)) {
    return findings.refuse(
      row,
      'facility',
      known ? 'ambiguous_name' : 'not_your_facility',
    );
  }
  const details = detailsOf(row.values, known);
  for (const weekday of WEEK_FROM_MONDAY) {
    const isThatDay = (time: {weekday: number}) => time.weekday === weekday;
    const [fault] = hoursFaults(
      details.openingHours.filter(isThatDay),
      known?.slots.filter(isThatDay) ?? [],
    );
    if (fault) {
      findings.refuse(row, `day${weekday}`, fault.code);
    }
  }
  if (known) {
    changes.facilities.update(known, details);
  } else {
    changes.facilities.add(directory.facilities, {
      ...details,
      id: randomUUID(),
      archived: false,
      closures: [],
      plans: [],
      slots: [],
    });
  }
}

/** A facility is known by its name and its city. */
export function reviseFacilities(
  rows: readonly Row<FacilityValues>[],
  revision: Revision,
): void {
  const groups = groupsOf(rows, ({values}) =>
    foldText(`${values.facility}|${values.city}`),
  );
  for (const group of groups) {
    checkAgreement(
      group,
      ['lat', 'lng', 'address', 'phone', ...DAY_COLUMNS],
      revision.findings,
    );
    reviseFacility(group[0], revision);
  }
}
