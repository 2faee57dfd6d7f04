// Names, for the audit log, of what has no name of its own.
import type {SlotDraft} from '@douz/domain/contracts/catalogue-drafts';
import type {Language, Localized} from '@douz/domain/contracts/values';
import {writeDate, writeWeekday} from '@douz/domain/format/dates';
import {inLanguage} from '@douz/domain/format/language';
import type {Period} from '@douz/domain/rules/calendar';
import {eq} from 'drizzle-orm';
import {activities} from '../../catalogue/catalogue.tables';
import type {Queryable} from '../../database/database';
import {onlyRow} from '../../database/rows';

function inEachLanguage(write: (language: Language) => string): Localized {
  return {fr: write('fr'), ar: write('ar'), en: write('en')};
}

export async function slotLabel(
  db: Queryable,
  {activityId, weekday, start}: SlotDraft,
): Promise<Localized> {
  const {names} = onlyRow(
    await db.select().from(activities).where(eq(activities.id, activityId)),
  );
  return inEachLanguage(
    language =>
      `${inLanguage(names, language)} · ${writeWeekday(weekday, language)} ${start}`,
  );
}

export function closureLabel({startDate, endDate}: Period): Localized {
  return inEachLanguage(language =>
    [...new Set([startDate, endDate])]
      .map(date => writeDate(date, language))
      .join(' – '),
  );
}
