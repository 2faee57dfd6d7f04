import {randomUUID} from 'node:crypto';
import {toCentimes} from '@douz/domain/rules/money';
import {MINUTE, type Instant} from '@douz/domain/rules/time';
import {facilities} from '@douz/server/catalogue/catalogue.tables';
import {Database} from '@douz/server/database/database';
import {migrateDatabase} from '@douz/server/database/migrate';
import {lockName} from '@douz/server/database/named-lock';
import {SettlementService} from '@douz/server/payments/settlement.service';
import {hashPassword} from '@douz/server/secrets/passwords';
import {staff} from '@douz/server/staff/staff.tables';
import {drizzle} from 'drizzle-orm/node-postgres';
import type {CardPayer} from '../backstage/backstage';
import {readClock} from '../backstage/time';
import {awaitDelivery} from '../inbox/delivery';
import {clearJournal} from '../inbox/journal';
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

async function loadSamples(databaseUrl: string, now: Instant): Promise<void> {
  // A server of its own: nobody else meets its clock in the past, or its mail.
  const seeder = await startDevServer({
    databaseUrl,
    env: {SCHEDULED_JOBS: 'false'},
  });
  try {
    await seeder.backstage.setClock(now);
    await seedNetwork(seeder);
    await playHistory(seeder.backstage, cardPayerOf(seeder));
    await awaitDelivery(seeder.server, MINUTE);
  } finally {
    await seeder.stop();
  }
}

/** Migrates, and loads the samples into a database with no facility and no staff. */
export async function seedIfEmpty(
  databaseUrl: string,
  now = Date.now(),
): Promise<void> {
  await migrateDatabase(databaseUrl);
  const db = drizzle(databaseUrl);
  await db
    .transaction(async tx => {
      // Of two servers that start together, one waits for the other's samples.
      await lockName(tx, 'samples');
      if ((await tx.$count(facilities)) + (await tx.$count(staff)) === 0) {
        clearJournal(databaseUrl);
        await loadSamples(databaseUrl, now);
      }
    })
    .finally(() => db.$client.end());
}
