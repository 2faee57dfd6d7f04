import {
  actionsByTopic,
  type AuditExtract,
  type AuditQuery,
} from '@douz/domain/contracts/audit';
import {dayEnd, dayStart, toIso, type Zone} from '@douz/domain/rules/time';
import {and, desc, eq, gte, inArray, lt} from 'drizzle-orm';
import {facilities} from '../../catalogue/catalogue.tables';
import type {Queryable} from '../../database/database';
import {inScope} from '../scope';
import {staff} from '../staff.tables';
import {auditEntries as log} from './audit.tables';

const PAGE_SIZE = 25;

function matching(query: AuditQuery, zone: Zone) {
  const {staffId, topic, startDate, endDate, before} = query;
  return and(
    inScope(log.facilityId, query),
    staffId ? eq(log.staffId, staffId) : undefined,
    topic ? inArray(log.action, actionsByTopic[topic]) : undefined,
    startDate ? gte(log.at, dayStart(startDate, zone)) : undefined,
    endDate ? lt(log.at, dayEnd(endDate, zone)) : undefined,
    before ? lt(log.id, before) : undefined,
  );
}

/** Pages go by id, so that new entries do not shift the ones being read. */
export async function auditExtract(
  db: Queryable,
  query: AuditQuery,
  zone: Zone,
): Promise<AuditExtract> {
  const rows = await db
    .select({
      id: log.id,
      at: log.at,
      action: log.action,
      subjectId: log.subjectId,
      facts: log.facts,
      author: {id: staff.id, fullName: staff.fullName},
      facilityNames: facilities.names,
    })
    .from(log)
    .leftJoin(staff, eq(staff.id, log.staffId))
    .leftJoin(facilities, eq(facilities.id, log.facilityId))
    .where(matching(query, zone))
    .orderBy(desc(log.id))
    .limit(PAGE_SIZE + 1);
  const entries = rows
    .slice(0, PAGE_SIZE)
    .map(({facts, at, ...entry}) => ({...facts, ...entry, at: toIso(at)}));
  const last = entries.at(-1);
  return {entries, next: last && rows.length > PAGE_SIZE ? last.id : null};
}
