import {DraftCard} from '../wizard/DraftCard';
import {PendingOrders} from './PendingOrders';

/** All that the family has begun to buy and not finished. Often nothing. */
export function OpenOrders() {
  return (
    <>
      <PendingOrders />
      <DraftCard />
    </>
  );
}
