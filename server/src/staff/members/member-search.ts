import {
  MOST_MEMBERS_FOUND,
  type MemberSearch,
} from '@douz/domain/contracts/members';
import {referenceSchema} from '@douz/domain/contracts/typed';
import {toIso} from '@douz/domain/rules/time';
import {canonicalPhone} from '@douz/domain/text/phone';
import {foldText} from '@douz/domain/text/search';
import {and, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../database/database';
import {ofMember} from '../../subscriptions/conditions';
import type {Moment} from '../../time/network-clock';
import {heldIn} from './subscriber.queries';

const TRIGRAM = 3;

/** The index finds a shorter word only where a word of the name starts with it. */
function hasWord(word: string): SQL {
  return word.length >= TRIGRAM
    ? sql`search_name like ${`%${word}%`}`
    : sql`(search_name like ${`${word}%`} or search_name like ${`% ${word}%`})`;
}

function recordsByName({text, facilityId}: MemberSearch): SQL {
  // Letters and digits alone, so that nothing typed is a wildcard.
  const words = foldText(text).match(/[\p{L}\p{N}]+/gu);
  const isNamed = words ? and(...words.map(hasWord)) : sql`false`;
  if (!facilityId) {
    return sql`select id from beneficiaries where ${isNamed}`;
  }
  // Goes through the facility's own people. A join would read every Mohamed of the country.
  return sql`select id from (
      select distinct unnest(array[beneficiary_id, on_site_person_id]) as id
      from subscriptions where facility_id = ${facilityId}
    ) here where (select ${isNamed} from beneficiaries where id = here.id)`;
}

function recordsMatching(search: MemberSearch): SQL {
  const phone = canonicalPhone(search.text);
  if (phone) {
    return sql`select id from beneficiaries
      where phone = ${phone} or account_id = any(array(select id from accounts where phone = ${phone}))`;
  }
  // "Oumayma B" is a name, and also a reference typed without its prefix.
  const {data: reference = null} = referenceSchema.safeParse(search.text);
  return sql`select beneficiary_id as id from subscriptions where reference = ${reference}
    union all ${recordsByName(search)}`;
}

type Match = {
  /** Both, for a linked person. */
  recordIds: string[];
  /** The subscription whose person stands for the member: the family's, once linked. */
  namedBy: string;
  /** The running subscription if there is one, else the latest. */
  subscriptionId: string;
};

/** Each member once, whichever of their records matches. */
export async function findMembers(
  db: Queryable,
  search: MemberSearch,
  {now, today}: Moment,
): Promise<{matches: Match[]; hasMore: boolean}> {
  // Materialized, the records are planned for their index and not for the limit,
  // yet read only until it is reached.
  const {rows} = await db.execute<Match>(sql`
    with records as materialized (${recordsMatching(search)})
    select member.* from records, lateral (
      select array_agg(distinct beneficiary_id) as "recordIds",
        (array_agg(id order by account_id is null, on_site_person_id is null, id))[1] as "namedBy",
        (array_agg(id order by status = 'cancelled', held_until <= ${toIso(now)},
          status <> 'active', start_date > ${today}, end_date desc))[1] as "subscriptionId"
      from subscriptions where ${ofMember(sql`records.id`, heldIn(search))} having count(*) > 0
    ) member
    limit ${2 * MOST_MEMBERS_FOUND + 1}`);
  const matches = [...new Map(rows.map(row => [row.namedBy, row])).values()];
  return {
    matches: matches.slice(0, MOST_MEMBERS_FOUND),
    hasMore: matches.length > MOST_MEMBERS_FOUND,
  };
}
