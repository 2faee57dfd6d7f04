import {accountSchema} from '@douz/domain/contracts/account';
import {expect, test} from 'vitest';
import {ok, refused} from '../support/client';
import {mailsTo} from '../support/inbox';
import {tablesHolding} from '../support/tables';
import {startWorld} from '../support/world';
import {answerTo, applicant, logIn, signUp} from './holders';

const world = startWorld();

const apply = (details, headers?) =>
  world.anyone.post('/auth/signup', details, headers);
const verify = answer => world.anyone.post('/auth/otp/verify', answer);

test('an e-mailed code opens the account, with its holder as a beneficiary', async () => {
  const holder = await signUp(world, {phone: '06 12 34 56 78'});
  expect(
    accountSchema.strict().parse(await ok(holder.get('/account'))),
  ).toMatchObject({
    email: holder.email,
    phone: '+212612345678',
    phoneConfirmed: false,
    theme: 'system',
  });
  expect(await ok(holder.get('/beneficiaries'))).toMatchObject([
    {fullName: 'Amina Alaoui', birthDate: '1988-04-12', relation: 'self'},
  ]);
});

test('holders are 18 or over', async () => {
  expect(await apply(applicant({birthDate: '2009-03-02'}))).toMatchObject(
    refused(422, 'under_age', {field: 'birthDate'}),
  );
  expect((await apply(applicant({birthDate: '2009-03-01'}))).status).toBe(200);
});

test.each([
  ['fullName', ' '],
  ['fullName', 'A\u0000B'],
  ['email', 'amina@'],
  ['phone', '06 12'],
  ['birthDate', '1988-02-30'],
  ['birthDate', '2030-01-01'],
  ['password', 'short'],
])('a bad %s (%j) is named, and nothing is sent', async (field, value) => {
  const details = applicant({[field]: value});
  expect(await apply(details)).toMatchObject(
    refused(400, 'invalid_input', {field}),
  );
  expect(await mailsTo(world, details.email)).toEqual([]);
});

test('an unconfirmed sign-up signs nobody in and reserves nothing', async () => {
  const squatter = applicant({
    fullName: 'Someone Else',
    password: 'a stranger’s password',
  });
  await ok(apply(squatter));
  expect((await logIn(world, squatter.email, squatter.password)).status).toBe(
    401,
  );

  const holder = await signUp(world, {
    email: squatter.email,
    phone: squatter.phone,
  });
  expect(holder.fullName).toBe('Amina Alaoui');
  expect((await logIn(world, squatter.email, squatter.password)).status).toBe(
    401,
  );
});

test('signing up again looks the same, tells only the inbox, and changes nothing', async () => {
  const holder = await signUp(world);
  const again = applicant({
    email: holder.email,
    fullName: 'Someone Else',
    password: 'another password',
  });
  const answer = await answerTo(world, apply(again), holder.email);

  expect(Object.keys(answer)).toEqual(['challengeId', 'code']);
  expect((await mailsTo(world, holder.email)).at(-1).text).toContain(
    'already has a Douz account',
  );
  expect((await ok(verify(answer))).account).toMatchObject({
    id: holder.id,
    fullName: 'Amina Alaoui',
  });
  expect((await logIn(world, holder.email, again.password)).status).toBe(401);
});

test('two sign-ups confirmed at once make one account', async () => {
  const details = applicant();
  const answers = [
    await answerTo(world, apply(details), details.email),
    await answerTo(world, apply(details), details.email),
  ];
  const [first, second] = await Promise.all(
    answers.map(answer => ok(verify(answer))),
  );
  expect(first.account.id).toBe(second.account.id);
});

test.each([
  ['ar-MA,fr;q=0.8', 'ar', 'رمزك في Douz'],
  ['de', 'fr', 'Votre code Douz'],
  ['*', 'fr', 'Votre code Douz'],
])(
  'Accept-Language %s gives an account and a mail in %s',
  async (tags, language, subject) => {
    const details = applicant({language: undefined});
    const answer = await answerTo(
      world,
      apply(details, {'accept-language': tags}),
      details.email,
    );
    expect(await mailsTo(world, details.email)).toMatchObject([{subject}]);
    expect((await ok(verify(answer))).account.language).toBe(language);
  },
);

test('neither the password nor the token is stored', async () => {
  const holder = await signUp(world);
  expect(await tablesHolding(world, holder.email)).toEqual(['accounts']);
  expect(await tablesHolding(world, holder.password)).toEqual([]);
  expect(await tablesHolding(world, holder.token.slice(-40))).toEqual([]);
});
