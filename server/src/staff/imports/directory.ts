import type {
  ManagedActivity,
  ManagedFacility,
  ManagedPlan,
} from '@douz/domain/contracts/managed-catalogue';
import type {Localized} from '@douz/domain/contracts/values';
import {isLive} from '@douz/domain/rules/catalogue/faults';
import {foldText} from '@douz/domain/text/search';
import type {Place, Row} from './findings';
import type {ImportContext} from './import-context';

type FacilityRow = Row<{facility: string; city?: string}>;

/** What is on sale hides an archived namesake. */
export function preferLive<Item extends {archived: boolean}>(
  items: Item[],
): Item[] {
  return items.some(isLive) ? items.filter(isLive) : items;
}

/** The catalogue that the caller may touch, looked up by the names that a file uses. */
export class Directory {
  /** A file says the same few names thousands of times. */
  private readonly folded = new Map<string, string>();

  constructor(
    private readonly context: ImportContext,
    readonly facilities: ManagedFacility[],
    readonly activities: ManagedActivity[],
  ) {}

  private fold(text: string): string {
    const folded = this.folded.get(text);
    if (folded !== undefined) {
      return folded;
    }
    this.folded.set(text, foldText(text));
    return this.fold(text);
  }

  /** A name matches in any of its languages. */
  private matcher(typed: string): (names: Localized) => boolean {
    const wanted = this.fold(typed);
    const matches = (name?: string) => !!name && this.fold(name) === wanted;
    return ({fr, ar, en}) => matches(fr) || matches(ar) || matches(en);
  }

  facilitiesNamed({values}: FacilityRow): ManagedFacility[] {
    const isNamed = this.matcher(values.facility);
    const isInCity = values.city ? this.matcher(values.city) : () => true;
    return preferLive(
      this.facilities.filter(
        ({names, cityNames}) => isNamed(names) && isInCity(cityNames),
      ),
    );
  }

  activityNamed(name: string): ManagedActivity | undefined {
    const isNamed = this.matcher(name);
    // French names are unique; translations need not be.
    return (
      this.activities.find(({names}) => isNamed({fr: names.fr})) ??
      this.activities.find(({names}) => isNamed(names))
    );
  }

  plansNamed(
    {plans}: ManagedFacility,
    activityId: string,
    name: string,
  ): ManagedPlan[] {
    const isNamed = this.matcher(name);
    return preferLive(
      plans.filter(
        plan => plan.activityId === activityId && isNamed(plan.names),
      ),
    );
  }

  /** This and the next two report the row when they find nothing, or too much. */
  facilityOf(row: FacilityRow): ManagedFacility | undefined {
    const {findings, caller} = this.context;
    const [facility, namesake] = this.facilitiesNamed(row);
    const unknown = caller.facilityId
      ? 'not_your_facility'
      : 'unknown_facility';
    return facility && !namesake
      ? facility
      : findings.refuse(
          row,
          'facility',
          facility ? 'ambiguous_facility' : unknown,
        );
  }

  activityOf(row: Row<{activity: string}>): ManagedActivity | undefined {
    return (
      this.activityNamed(row.values.activity) ??
      this.context.findings.refuse(row, 'activity', 'unknown_activity')
    );
  }

  planOf(
    row: Place,
    facility: ManagedFacility,
    activityId: string,
    name: string,
  ): ManagedPlan | undefined {
    const [plan, namesake] = this.plansNamed(facility, activityId, name);
    const column = row.table.name === 'slots' ? 'plans' : 'plan';
    return plan && !namesake
      ? plan
      : this.context.findings.refuse(
          row,
          column,
          plan ? 'ambiguous_name' : 'unknown_plan',
        );
  }
}
