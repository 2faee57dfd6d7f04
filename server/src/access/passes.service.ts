import type {PassBatch} from '@douz/domain/contracts/access';
import {passWindows} from '@douz/domain/rules/passes';
import {toIso} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {sql} from 'drizzle-orm';
import {Database} from '../database/database';
import {prepared} from '../database/prepared';
import {hasCardOn} from '../subscriptions/conditions';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import {NetworkClock} from '../time/network-clock';
import {PassCodec} from './pass-codec';

const cardsOfAccount = prepared(db =>
  db
    .select({sub: subscriptions.id, ben: sql<string>`beneficiary_id`})
    .from(subscriptions)
    .where(
      sql`account_id = ${sql.placeholder('accountId')} and beneficiary_id is not null
        and ${hasCardOn(sql.placeholder('today'))}`,
    )
    .orderBy(subscriptions.createdAt, subscriptions.lineNumber)
    .prepare('account_cards'),
);

@Injectable()
export class PassesService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly codec: PassCodec,
  ) {}

  async issue(accountId: string, count: number): Promise<PassBatch> {
    const {now, today} = this.clock.read();
    const cards = await cardsOfAccount(this.db).execute({accountId, today});
    const windows = passWindows(now, count).map(({start, end}) => ({
      exp: end,
      issuedAt: toIso(start),
      expiresAt: toIso(end),
    }));
    const passes = cards.flatMap(({sub, ben}) =>
      windows.map(({exp, issuedAt, expiresAt}) => ({
        subscriptionId: sub,
        beneficiaryId: ben,
        token: this.codec.write({sub, ben, exp}),
        issuedAt,
        expiresAt,
      })),
    );
    return {serverTime: toIso(now), passes};
  }
}
