import type {Promotion} from '@douz/domain/contracts/catalogue';
import type {CalendarDate} from '@douz/domain/rules/calendar';
import type {PromotionTerms} from '@douz/domain/rules/promotions';
import {and, desc, getTableColumns, gte, isNull, lte} from 'drizzle-orm';
import type {Queryable} from '../database/database';
import {promotions} from './catalogue.tables';

export function runningPromotions(
  db: Queryable,
  today: CalendarDate,
): Promise<PromotionTerms[]> {
  const {archivedAt, ...columns} = getTableColumns(promotions);
  return db
    .select(columns)
    .from(promotions)
    .where(
      and(
        isNull(archivedAt),
        lte(promotions.validFrom, today),
        gte(promotions.validTo, today),
      ),
    )
    .orderBy(desc(promotions.percentOff), promotions.id);
}

export async function listPromotions(
  db: Queryable,
  today: CalendarDate,
): Promise<Promotion[]> {
  const running = await runningPromotions(db, today);
  return running.map(({code, ...promotion}) => ({
    ...promotion,
    title: promotion.titles.fr,
    needsCode: code !== null,
  }));
}
