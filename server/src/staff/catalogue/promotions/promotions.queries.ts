import type {ManagedPromotion} from '@douz/domain/contracts/managed-catalogue';
import {arrayContains, desc, eq, exists, getTableColumns} from 'drizzle-orm';
import {promotions} from '../../../catalogue/catalogue.tables';
import type {Queryable} from '../../../database/database';
import {orders} from '../../../orders/orders.tables';
import {withArchived} from '../archive';

/** Those that apply at one facility or, with null, all of them. */
export function readPromotions(
  db: Queryable,
  facilityId: string | null,
): Promise<ManagedPromotion[]> {
  const uses = db
    .select({id: orders.id})
    .from(orders)
    .where(eq(orders.promotionId, promotions.id));
  return db
    .select({
      ...withArchived(getTableColumns(promotions)),
      sold: exists(uses).mapWith(Boolean),
    })
    .from(promotions)
    .where(
      facilityId
        ? arrayContains(promotions.facilityIds, [facilityId])
        : undefined,
    )
    .orderBy(desc(promotions.validTo), promotions.id);
}
