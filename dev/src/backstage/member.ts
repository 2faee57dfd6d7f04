import type {PassBatch} from '@douz/domain/contracts/access';
import type {
  Challenge,
  NewAccount,
  SignedIn,
} from '@douz/domain/contracts/auth';
import type {
  Beneficiary,
  NewBeneficiary,
} from '@douz/domain/contracts/beneficiaries';
import type {
  Basket,
  Order,
  PaymentMethod,
  Quote,
} from '@douz/domain/contracts/orders';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {found} from '@douz/domain/failures/refusal';
import type {Backstage} from './backstage';
import {awaitCode} from './codes';

/** An account holder who uses the routes directly, with no app. */
export function actAsMember(backstage: Backstage, token: string) {
  const http = backstage.http.create({
    headers: {Authorization: `Bearer ${token}`},
  });
  const get = async <Answer>(path: string) =>
    (await http.get<Answer>(path)).data;

  return {
    http,
    family: () => get<Beneficiary[]>('/beneficiaries'),
    subscriptions: () => get<Subscription[]>('/subscriptions'),
    openOrders: () => get<Order[]>('/orders'),

    async add(person: NewBeneficiary): Promise<Beneficiary> {
      return (await http.post<Beneficiary>('/beneficiaries', person)).data;
    },

    async order(basket: Basket, method: PaymentMethod): Promise<Order> {
      const quote = await http.post<Quote>('/orders/quote', basket);
      const order = await http.post<Order>(
        '/orders',
        {...basket, method, expectedTotal: quote.data.total},
        {headers: {'Idempotency-Key': crypto.randomUUID()}},
      );
      return order.data;
    },

    async accessToken(subscriptionId: string): Promise<string> {
      const {passes} = await get<PassBatch>('/access-tokens?count=1');
      return found(passes.find(pass => pass.subscriptionId === subscriptionId))
        .token;
    },
  };
}

export type Member = ReturnType<typeof actAsMember>;

/** The token of a new session. */
export async function logIn(
  {http}: Backstage,
  {email, password}: {email: string; password: string},
): Promise<string> {
  const credentials = {identifier: email, password};
  return (await http.post<SignedIn>('/auth/login', credentials)).data.token;
}

export async function signUp(
  backstage: Backstage,
  details: NewAccount,
): Promise<Member> {
  const {http} = backstage;
  const answer = await awaitCode(backstage, details.email, () =>
    http.post<Challenge>('/auth/signup', details),
  );
  const {data} = await http.post<SignedIn>('/auth/otp/verify', answer);
  return actAsMember(backstage, data.token);
}
