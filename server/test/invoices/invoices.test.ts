import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {expect, test} from 'vitest';
import {lockOrder} from '../../src/orders/order-state';
import {SettlementService} from '../../src/payments/settlement.service';
import {addMember, addPerson} from '../support/callers';
import {addPlan, addPromotion} from '../support/catalogue';
import {ok} from '../support/client';
import {basketOf, buy, placeOrder, settle} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

async function textOf(member, {pdfUrl}, language) {
  const {headers, bytes} = await member.get(pdfUrl, {
    'accept-language': language,
  });
  expect(headers.get('content-type')).toBe('application/pdf');
  const page = await (
    await getDocument(new Uint8Array(bytes)).promise
  ).getPage(1);
  const {items} = await page.getTextContent();
  return items
    .map(item => item.str)
    .join(' ')
    .normalize('NFKC')
    .replace(/\s+/g, ' ');
}

test('a PDF names the seller, the family in any script, and VAT apart', async () => {
  const member = await addMember(world, {fullName: 'أمينة بناني'});
  const child = await addPerson(world, member, {fullName: 'Zoé <b>(ⵣⵉⵔⵉ)'});
  const plan = await addPlan(world);
  await addPromotion(world, plan);
  await buy(world, member, basketOf(member, plan, [member.self, child]));
  const [receipt, invoice] = await ok(member.get('/invoices'));

  const french = await textOf(member, invoice, 'fr');
  for (const words of [
    'Facture',
    invoice.number,
    world.env.SELLER_ICE,
    'أمينة',
    'Zoé <b>',
    'ⵣⵉⵔⵉ',
    '225,00 MAD',
    '45,00 MAD',
    '270,00 MAD',
  ]) {
    expect(french).toContain(words);
  }
  expect(await textOf(member, receipt, 'en')).toMatch(
    new RegExp(`Receipt ${receipt.number}.*Invoice ${invoice.number}`),
  );
  expect(await textOf(member, receipt, 'ar')).toContain('وصل');
});

test('numbers have no gap after a rollback or a race, and start again each year', async () => {
  world.setTime('2028-12-31T23:59:00Z');
  const plan = await addPlan(world);
  const order = async () => {
    const member = await addMember(world);
    return ok(placeOrder(member, basketOf(member, plan)));
  };
  const [undone, ...racing] = await Promise.all([1, 2, 3, 4].map(order));
  const rolledBack = world.db.transaction(async tx => {
    await world.server
      .get(SettlementService)
      .settle(tx, await lockOrder(tx, undone.id), {
        tender: 'cash',
        amount: 20000,
      });
    tx.rollback();
  });
  await expect(rolledBack).rejects.toThrow('Rollback');
  await Promise.all(racing.map(each => settle(world, each)));
  world.setTime('2029-01-01T00:00:00Z');
  await settle(world, undone);

  const rows = await world.query(
    "select number from invoices where kind = 'invoice' and issued_on > '2028-01-01' order by number",
  );
  expect(rows.map(row => row.number)).toEqual([
    'F-2028-000001',
    'F-2028-000002',
    'F-2028-000003',
    'F-2029-000001',
  ]);
});

test('the millionth number keeps all its digits, and no document can be changed', async () => {
  world.setTime('2030-06-01T10:00:00Z');
  await world.query("insert into invoice_counters values ('R-2030', 999999)");
  const member = await addMember(world);
  await buy(world, member, basketOf(member, await addPlan(world)));
  expect((await ok(member.get('/invoices')))[0].number).toBe('R-2030-1000000');
  await expect(world.query('update invoices set amount = 0')).rejects.toThrow(
    'never change',
  );
  await expect(world.query('delete from invoices')).rejects.toThrow(
    'never change',
  );
});
