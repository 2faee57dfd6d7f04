import {randomUUID} from 'node:crypto';
import {clientOf, ok} from '../support/client';
import {lastCodeSentTo} from '../support/inbox';

let numbersGiven = 0;

export const newEmail = () => `${randomUUID()}@example.com`;
export const newPhone = () =>
  `+2126610${String(++numbersGiven).padStart(5, '0')}`;

export const applicant = (details = {}) => ({
  fullName: 'Amina Alaoui',
  email: newEmail(),
  phone: newPhone(),
  birthDate: '1988-04-12',
  password: 'olive trees in march',
  language: 'en',
  ...details,
});

/** The answer to a request for a code: its challenge, and the code from the inbox. */
export async function answerTo(world, request, contact) {
  const challenge = await ok(request);
  return {...challenge, code: await lastCodeSentTo(world, contact)};
}

export const askCode = (world, identifier) =>
  answerTo(world, world.anyone.post('/auth/otp', {identifier}), identifier);

export const mistyped = answer => ({
  ...answer,
  code: answer.code === '000000' ? '000001' : '000000',
});

/** A client, with what was typed and the account, made as the app would make it. */
export async function signUp(world, given = {}) {
  const details = applicant(given);
  const request = world.anyone.post('/auth/signup', details);
  const answer = await answerTo(world, request, details.email);
  const {token, account} = await ok(
    world.anyone.post('/auth/otp/verify', answer),
  );
  const client = clientOf(world.url, token);
  const [self] = await ok(client.get('/beneficiaries'));
  return {...details, ...account, ...client, self};
}

export const logIn = (world, identifier, password) =>
  world.anyone.post('/auth/login', {identifier, password});

export async function confirmContact(world, holder, identifier) {
  const request = holder.post('/account/contact', {
    identifier,
    password: holder.password,
  });
  return holder.post(
    '/account/contact/verify',
    await answerTo(world, request, identifier),
  );
}
