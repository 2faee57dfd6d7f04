import {expect, test} from 'vitest';
import {enqueueJob} from '../../src/jobs/enqueue';
import {addMember, addPerson} from '../support/callers';
import {addPlan} from '../support/catalogue';
import {jobsDone, mailsTo, retryJobs, runSchedule} from '../support/inbox';
import {basketOf, buy, settle} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld({LOG_LEVEL: 'error'});

async function buyer(values?) {
  const member = await addMember(world, values);
  const order = await buy(
    world,
    member,
    basketOf(member, await addPlan(world)),
  );
  return {...member, order};
}

const queued = () =>
  world.query(
    'select task_identifier as name, last_error from graphile_worker.jobs',
  );

test.each([
  ['en', 'Your receipt', 'Al Amal Pool', 'ltr'],
  ['fr', 'Votre reçu', 'Piscine Al Amal', 'ltr'],
  ['ar', 'وصل الأداء', 'مسبح الأمل', 'rtl'],
])(
  'the receipt comes in %s with its PDF',
  async (language, subject, facility, direction) => {
    const mails = await mailsTo(world, (await buyer({language})).email);
    expect(mails).toMatchObject([
      {
        subject: expect.stringContaining(subject),
        text: expect.stringContaining(facility),
        html: expect.stringContaining(`lang="${language}" dir="${direction}"`),
        attachments: [{filename: expect.stringMatching(/-2027-\d+\.pdf$/)}],
      },
    ]);
    expect(mails[0].attachments[0].content.toString('latin1', 0, 5)).toBe(
      '%PDF-',
    );
  },
);

test('names stay text in a mail', async () => {
  const fullName = '<b>{{name}} $t(plan) $&</b>';
  const member = await addMember(world, {fullName});
  const child = await addPerson(world, member, {fullName: '<img src=x>'});
  await buy(world, member, basketOf(member, await addPlan(world), [child]));

  const [{text, html}] = await mailsTo(world, member.email);
  expect(text).toContain(`Hello ${fullName},`);
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toMatch(/<b>|<img/);
});

test('the payer is told of a second payment, which will be returned', async () => {
  const {email, order} = await buyer();
  await jobsDone(world);
  await settle(world, order);
  expect((await mailsTo(world, email)).at(-1).subject).toBe(
    'We will return your payment of 200\u00a0MAD',
  );
});

test('mail waits while the mail server is down, and then goes once', async () => {
  world.inbox.setDown(true);
  const {email, order} = await buyer();
  expect(order.status).toBe('paid');
  expect(await mailsTo(world, email)).toEqual([]);
  expect(await queued()).toEqual([
    {name: 'mail_receipt', last_error: expect.stringContaining('421')},
  ]);

  world.inbox.setDown(false);
  await retryJobs(world);
  expect(await mailsTo(world, email)).toHaveLength(1);
  expect(await queued()).toEqual([]);
});

test('mail that a killed process had in hand is taken up again', async () => {
  const {email, order} = await buyer();
  await jobsDone(world);
  await world.db.transaction(async tx => {
    await enqueueJob(tx, 'mail_receipt', {
      orderId: order.id,
      accountId: order.accountId,
    });
    await tx.execute(`update graphile_worker._private_jobs
      set locked_by = 'killed', locked_at = now() - interval '4 minutes'`);
  });
  await runSchedule(world);
  expect(await mailsTo(world, email)).toHaveLength(2);
});

test('mail to a mailbox that does not exist is not tried again', async () => {
  await buyer({email: 'nobody@douz.invalid'});
  await jobsDone(world);
  expect(await queued()).toEqual([]);
});

test('a change that is rolled back sends nothing', async () => {
  const {email, order} = await buyer();
  await expect(
    world.db.transaction(async tx => {
      await enqueueJob(tx, 'mail_receipt', {
        orderId: order.id,
        accountId: order.accountId,
      });
      tx.rollback();
    }),
  ).rejects.toThrow('Rollback');
  expect(await mailsTo(world, email)).toHaveLength(1);
});
