import {languages} from '@douz/domain/contracts/values';
import {writeDate, writeWeekday} from '@douz/domain/format/dates';
import {plusMonths} from '@douz/domain/rules/calendar';
import {foldText} from '@douz/domain/text/search';

/** Without Arabic's "and" and "the", which are written joined to the word. */
const stemOf = (word: string) => foldText(word).replace(/^و?ال/, '');

/** The place of the one entry that the word spells, or abbreviates to three letters or more. */
function finderAmong(entries: readonly string[][]) {
  const stems = entries.map(names => names.map(stemOf));
  return (word: string): number | undefined => {
    const stem = stemOf(word);
    const places = stems.flatMap((names, place) =>
      names.some(name => name.startsWith(stem)) ? place : [],
    );
    return stem.length >= 3 && places.length === 1 ? places[0] : undefined;
  };
}

/** 0 is Sunday. */
export const weekdayNamed = finderAmong(
  Array.from({length: 7}, (_, weekday) =>
    languages.map(language => writeWeekday(weekday, language)),
  ),
);

/** 0 is January. */
export const monthNamed = finderAmong(
  Array.from({length: 12}, (_, month) =>
    languages.map(language =>
      writeDate(plusMonths('2000-01-01', month), language, 'monthAndYear'),
    ),
  ),
);
