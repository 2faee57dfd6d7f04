import {randomUUID} from 'node:crypto';
import type {ActivityIcon} from '@douz/domain/contracts/catalogue';
import type {ManagedActivity} from '@douz/domain/contracts/managed-catalogue';
import {foldText} from '@douz/domain/text/search';
import type {Row} from '../findings';
import {mergedNames} from './changes';
import type {PlanValues} from './readers';
import type {Revision} from './revision';

/** A first picture for a new activity, from its folded name. */
const ICON_WORDS: [ActivityIcon, RegExp][] = [
  ['swimming', /natation|piscine|aqua|swim|سباح/],
  ['gymnastics', /gymnasti|جمباز/],
  ['fitness', /fitness|muscu|cardio|aerobi|لياق/],
  ['football', /foot|futsal|القدم/],
  ['basketball', /basket|السله/],
  ['tennis', /tennis|padel|تنس|المضرب/],
  ['volleyball', /volley|الطايره/],
  ['athletics', /athleti|القوي/],
  ['martial-arts', /martia|karate|judo|taekwondo|box|كاراتيه|جودو/],
];

function iconFor(name: string): ActivityIcon {
  return (
    ICON_WORDS.find(([, words]) => words.test(foldText(name)))?.[0] ?? 'other'
  );
}

/** The activity that a plan's row names. Only an administrator's file adds or translates one. */
export function reviseActivity(
  row: Row<PlanValues>,
  {directory, changes, caller}: Revision,
): ManagedActivity | undefined {
  if (caller.role !== 'admin') {
    return directory.activityOf(row);
  }
  const {activity, activityAr, activityEn} = row.values;
  const known = directory.activityNamed(activity);
  // Many rows name it, so the first translation stands: a second run changes nothing.
  const names = {
    ...mergedNames(undefined, activity, activityAr, activityEn),
    ...known?.names,
  };
  return known
    ? changes.activities.update(known, {names})
    : changes.activities.add(directory.activities, {
        id: randomUUID(),
        names,
        icon: iconFor(activity),
        inUse: true,
      });
}
