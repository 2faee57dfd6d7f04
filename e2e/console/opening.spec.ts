import {readFile} from 'node:fs/promises';
import {signUp} from '@douz/dev/backstage/member';
import {fromRoot} from '@douz/dev/web/folders';
import {found} from '@douz/domain/failures/refusal';
import {expect} from '@playwright/test';
import axios from 'axios';
import {newcomer, son} from '../app/support/people';
import {words} from '../harness/finder';
import {watchOver} from '../harness/watchdog';
import {deskOn, type Desk} from './support/desk';
import {printed} from './support/paper';
import {test} from './support/production';
import {chooseFile} from './support/spreadsheets';

const CASHIER = {fullName: 'Samira Kettani', email: 'samira@example.ma'};

/** The manual's three examples. This server's clock is real, so a gym that never shuts joins them. */
async function catalogueFiles() {
  const manual = await readFile(fromRoot('docs/import.md'), 'utf8');
  const [facilities, plans, slots] = found(
    manual.match(/(?<=```csv\n).*?(?=\n```)/gs),
  );
  return [
    [facilities, `Salle Atlas;Fès;34,03;-5,01${';0h-24h'.repeat(7)}`],
    [plans, 'Salle Atlas;Gymnastique;Accès libre;1;0;0;120;82,50'],
    [slots],
  ];
}

async function choosePassword(desk: Desk, message: string) {
  await desk.followLink(message);
  await desk.field('fields.newPassword').fill('nine blue kettles');
  await desk.tap('auth.set.action');
}

test('an operator opens a network from an empty database, and serves a family', async ({
  page,
  context,
  production: {release, inbox, port},
}) => {
  const watchdog = watchOver(context);
  const desk = deskOn(page, 'fr');
  const mailsTo = (email: string) =>
    inbox.messages().filter(({to}) => to === email);

  const server = await test.step('makes the first administrator', async () => {
    const details = [
      '--name',
      'Nadia Fassi',
      '--email',
      'nadia@example.ma',
      '--language',
      'fr',
    ];
    const {code, output} = await release.run(
      'commands/create-admin.js',
      {},
      details,
    ).ended;
    expect(code, output).toBe(0);
    const started = await release.startServer({PORT: port});
    await choosePassword(desk, output);
    await desk.see('catalogue.facilities.empty.title');
    return started;
  });
  const http = axios.create({baseURL: server.url, proxy: false});

  await test.step('loads the facilities from spreadsheets', async () => {
    await desk.goTo('import');
    for (const lines of await catalogueFiles()) {
      await chooseFile(desk, lines);
      await desk.see('import.outcomes.previewed.title');
      await desk.tap('import.apply');
      await desk.see('import.outcomes.applied.title');
      await desk.tap('import.another');
    }
    await desk.goTo('catalogue');
    await expect(
      desk.row(desk.t('catalogue.facilities.states.onSale')),
    ).toContainText(['Piscine Saïss', 'Salle Atlas']);
    await desk.tap('frame.workingAt');
    await desk.pick(words('Salle Atlas'));
    await expect(desk.heading(words('Salle Atlas'))).toBeVisible();
  });

  await test.step('invites a cashier', async () => {
    await desk.goTo('staff');
    await desk.tap('staff.invite');
    await desk.field('fields.fullName').fill(CASHIER.fullName);
    await desk.field('fields.email').fill(CASHIER.email);
    await desk.tap('staff.sendInvitation');
    await expect(desk.row(CASHIER.email, 'Salle Atlas')).toContainText(
      desk.t('staff.statuses.invited'),
    );
  });

  const gate = await test.step('adds a gate', async () => {
    await desk.goTo('gate');
    await desk.tab('gate.keys.tab').click();
    await desk.tap('gate.keys.add');
    await desk.field('gate.keys.name').fill('Entrée principale');
    await desk.tap('common.add');
    const shown = (kind: string) =>
      desk.group(`gate.keys.${kind}.label`).getByRole('code').innerText();
    const secrets = {key: await shown('key'), address: await shown('address')};
    await desk.tap('common.done');
    return secrets;
  });

  await test.step('the cashier follows her e-mail', async () => {
    await desk.tap('frame.account');
    await desk.pick('auth.signOut');
    await expect.poll(() => mailsTo(CASHIER.email)).toHaveLength(1);
    await choosePassword(desk, mailsTo(CASHIER.email)[0].text);
    await desk.see('counter.collect.ready');
  });

  const mother = newcomer();
  const family = await signUp(
    {http, inbox: async () => inbox.messages()},
    mother,
  );

  const order =
    await test.step('a family orders, as the app would', async () => {
      await family.add(son);
      const {data: facilities} = await http.get('/facilities');
      const gym = facilities.find(({name}) => name === 'Salle Atlas');
      const {data: offer} = await http.get(`/facilities/${gym.id}`);
      const beneficiaryIds = (await family.family()).map(({id}) => id);
      return family.order(
        {planId: offer.plans[0].id, slotIds: [], beneficiaryIds},
        'counter',
      );
    });

  await test.step('pays its code at the counter', async () => {
    expect((await family.http.get('/access-tokens')).data.passes).toEqual([]);
    await desk.field('counter.collect.code').fill(found(order.paymentCode));
    await desk.tap('counter.collect.find');
    await desk.field('counter.cash.received').fill('200');
    await desk.tap('counter.cash.confirm');
    await desk.see('counter.collect.taken.title');
    await desk.seeFact('counter.cash.change', desk.format.amount(35));
    const receipt = await printed(desk, () =>
      desk.tap('counter.sale.printReceipt'),
    );
    expect(receipt).toContain(son.fullName);
    expect(receipt).toContain('165');
  });

  await test.step('and goes through the turnstile', async () => {
    const [hers, his] = await family.subscriptions();
    const turnstile = await http.post(
      '/gate/scans',
      {scanId: crypto.randomUUID(), token: await family.accessToken(hers.id)},
      {headers: {Authorization: `Bearer ${gate.key}`}},
    );
    expect(turnstile.data).toEqual({result: 'granted'});

    const reader = await http.post(
      gate.address,
      `vgdecoderesult=${await family.accessToken(his.id)}&&devicenumber=1`,
      {headers: {'Content-Type': 'text/html'}},
    );
    expect(reader.data).toBe('code=0000');
  });

  expect(watchdog.faults).toEqual([]);
});
