import {subscribe} from 'node:diagnostics_channel';
import {expect, test, vi} from 'vitest';
import {invoices} from '../../src/invoices/invoices.tables';
import {PdfPrinter} from '../../src/invoices/pdf/pdf-printer';
import {ok} from '../support/client';
import {openFacility} from '../support/desk';
import {registerOnSite} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

test('the pages that were waiting are printed after the printer dies', async () => {
  const {cashier, plan} = await openFacility(world);
  await ok(registerOnSite(cashier, plan));
  const [invoice] = await world.db.select().from(invoices);
  const children = [];
  subscribe('child_process', started => children.push(started.process));

  const pages = Promise.allSettled(
    [1, 2, 3].map(() => world.server.get(PdfPrinter).print(invoice)),
  );
  await vi.waitUntil(() => children[0]?.kill('SIGKILL'), {
    timeout: 30_000,
    interval: 1,
  });

  const [first, , last] = await pages;
  expect([first.status, last.status]).toEqual(['rejected', 'fulfilled']);
});
