import {randomUUID} from 'node:crypto';
import {ok} from '../../support/client';
import {tokenOf} from '../../support/purchases';

export const scanCard = async (guard, member, scanId = randomUUID()) =>
  ok(guard.post('/staff/gate/scans', {scanId, token: await tokenOf(member)}));

export const letIn = (guard, subscriptionId, options = {}) =>
  guard.post('/staff/gate/entries', {
    scanId: randomUUID(),
    subscriptionId,
    ...options,
  });

export async function sessionsOf(member) {
  const [subscription] = await ok(member.get('/subscriptions'));
  return subscription.sessionsThisMonth;
}
