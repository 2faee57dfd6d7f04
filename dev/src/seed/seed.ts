import {randomUUID} from 'node:crypto';
import {toCentimes} from '@douz/domain/rules/money';
import {facilities} from '@douz/server/catalogue/catalogue.tables';
import {Database} from '@douz/server/database/database';
import {SettlementService} from '@douz/server/payments/settlement.service';
import {hashPassword} from '@douz/server/secrets/passwords';
import {staff} from '@douz/server/staff/staff.tables';
import type {CardPayer} from '../backstage/backstage';
import {readClock} from '../backstage/time';
import {playHistory} from '../sample/history';
import {SAMPLE_PASSWORD} from '../sample/logins';
import {sampleNetwork} from '../sample/network';
import {startDevServer, type DevServer} from '../server/dev-server';
import {
  insertCatalogue,
  insertOnSiteMembers,
  insertStaffAndGates,
} from './network';

/** Settles an order as the processor's notice would. */
export function cardPayerOf({server}: DevServer): CardPayer {
  return async order => {
    await server.get(SettlementService).receive(order.id, {
      tender: 'cmi',
      externalId: randomUUID(),
      amount: toCentimes(order.total),
    });
  };
}

export async function seedNetwork({
  server,
  backstage,
}: DevServer): Promise<void> {
  const {now, today, zone} = await readClock(backstage);
  const network = sampleNetwork(today);
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  await server.get<Database>(Database).transaction(async tx => {
    await insertCatalogue(tx, network);
    await insertOnSiteMembers(tx, network.onSiteMembers, zone);
    await insertStaffAndGates(tx, passwordHash, now);
  });
}

/**
 * Migrates, and loads the samples into a database that has no facility and no
 * staff. It runs its own server, so that no caller meets the clock in the past.
 */
export async function seedIfEmpty(databaseUrl: string): Promise<void> {
  const seeder = await startDevServer({
    databaseUrl,
    env: {SCHEDULED_JOBS: 'false'},
  });
  try {
    const db = seeder.server.get<Database>(Database);
    if ((await db.$count(facilities)) + (await db.$count(staff)) === 0) {
      await seedNetwork(seeder);
      await playHistory(seeder.backstage, cardPayerOf(seeder));
    }
  } finally {
    await seeder.stop();
  }
}
