import type {Voucher} from '@douz/domain/contracts/counter';
import {toDirhams} from '@douz/domain/rules/money';
import {toIso} from '@douz/domain/rules/time';
import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../database/database';
import {invoices} from '../../invoices/invoices.tables';
import {staff} from '../staff.tables';

/** Receipts and credit notes, newest first. */
export async function vouchersWhere(
  db: Queryable,
  where: SQL | undefined,
): Promise<Voucher[]> {
  const {id, orderId, number, kind, amount, tender, issuedAt} = invoices;
  const rows = await db
    .select({
      voucher: {id, orderId, number, kind, amount, tender, issuedAt},
      buyerName: sql<string>`content->>'buyerName'`,
      cashier: {id: staff.id, fullName: staff.fullName},
    })
    .from(invoices)
    .leftJoin(staff, eq(staff.id, invoices.staffId))
    .where(and(sql`kind <> 'invoice'`, where))
    .orderBy(desc(issuedAt), desc(kind), desc(number));
  return rows.map(({voucher, ...people}) => ({
    ...voucher,
    ...people,
    amount: toDirhams(voucher.amount),
    issuedAt: toIso(voucher.issuedAt),
  }));
}
