// Names, for the audit log, of what has no name of its own.
import type {Language, Localized} from '@douz/domain/contracts/values';
import {writeDate, writeWeekday} from '@douz/domain/format/dates';
import type {Period} from '@douz/domain/rules/calendar';
import type {WeeklyTime} from '@douz/domain/rules/slots';

function inEachLanguage(write: (language: Language) => string): Localized {
  return {fr: write('fr'), ar: write('ar'), en: write('en')};
}

export function slotLabel({weekday, start}: WeeklyTime): Localized {
  return inEachLanguage(
    language => `${writeWeekday(weekday, language)} ${start}`,
  );
}

export function closureLabel({startDate, endDate}: Period): Localized {
  return inEachLanguage(language =>
    [...new Set([startDate, endDate])]
      .map(date => writeDate(date, language))
      .join(' – '),
  );
}
