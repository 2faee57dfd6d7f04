import {parse} from 'csv-parse/sync';
import {readSheet} from 'read-excel-file/node';
import {expect, test} from 'vitest';
import {addFacility} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {startWorld} from '../../support/world';
import {addShop, MARCH} from './sales';

const world = startWorld();

async function download(shop, path, language = 'en') {
  return (await shop.manager()).get(`/staff/reports/${path}`, {
    'accept-language': language,
  });
}

async function soldThenRefunded(name = 'Piscine') {
  const facility = await addFacility(world, {names: {fr: name}});
  const shop = await addShop(world, 199.5, {facilityId: facility.id});
  const sale = await shop.sellForCash();
  world.setTime('2027-03-02T10:00:00Z');
  await ok(shop.cancel(sale, 50.25));
  return shop;
}

test('a French CSV has a byte-order mark, semicolons and decimal commas', async () => {
  const {body, headers} = await download(
    await soldThenRefunded(),
    `takings/export?${MARCH}`,
    'fr',
  );

  expect(headers.get('content-disposition')).toContain(
    'douz-takings-by-day.csv',
  );
  expect(body.split('\r\n').slice(0, 3)).toEqual([
    '\ufeffDate;Reçus;Encaissé (MAD);Remboursé (MAD);Net (MAD);Espèces;Carte (CMI);Fatourati',
    '2027-03-01;1;199,5;0;199,5;199,5;0;0',
    '2027-03-02;0;0;50,25;-50,25;-50,25;0;0',
  ]);
});

test('a workbook holds real dates and numbers', async () => {
  const {bytes} = await download(
    await soldThenRefunded(),
    `takings/export?${MARCH}&format=xlsx`,
    'ar',
  );
  const [headers, , second] = await readSheet(bytes);

  expect(headers[0]).toBe('التاريخ');
  expect(second).toEqual([
    new Date('2027-03-02'),
    0,
    0,
    50.25,
    -50.25,
    -50.25,
    0,
    0,
  ]);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', 'Stade,=1+1', 'Stade;"=1+1'])(
  'a facility named %s stays text',
  async name => {
    const shop = await soldThenRefunded(name);
    const path = `takings/export?${MARCH}&by=facility`;

    for (const language of ['en', 'fr']) {
      const {body} = await download(shop, path, language);
      const cells = body.split(/[,;\n]/);
      expect(cells.filter(cell => /^"*[=+\-@]/.test(cell))).toEqual([]);
      expect(body).toContain(name.slice(-4));
    }
    const [, row] = await readSheet(
      (await download(shop, `${path}&format=xlsx`)).bytes,
    );
    expect(row.slice(0, 6)).toEqual([name, 'Fès', 1, 199.5, 50.25, 149.25]);
  },
);

test.each([
  [`takings/export?${MARCH}&by=method`, ['Cash', '1', '100', '0', '100']],
  [`visits/export?${MARCH}`, ['0', '0']],
  ['fill/export', ['Swimming', 'Monday', '17:00', '18:00', '20', '1', '5']],
])('%s gives its report', async (path, firstRow) => {
  const shop = await addShop(world, 100);
  await shop.sellForCash();

  expect(parse((await download(shop, path)).body, {bom: true})[1]).toEqual(
    firstRow,
  );
});

test('an unknown format is refused by name', async () => {
  expect(
    await download(await addShop(world, 100), 'fill/export?format=pdf'),
  ).toMatchObject(refused(400, 'invalid_input', {field: 'format'}));
});
