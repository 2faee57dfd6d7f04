import {randomUUID} from 'node:crypto';
import {addStaff} from '../../support/callers';
import {addFacility} from '../../support/catalogue';
import {clientOf, ok} from '../../support/client';
import {mailsTo} from '../../support/inbox';

export const PASSWORD = 'a long password';

export const secretIn = text => /\/console\/set-password#(\S+)/.exec(text)[1];

export async function lastSecretSentTo(world, email) {
  return secretIn((await mailsTo(world, email)).at(-1).text);
}

export async function addManager(world) {
  return addStaff(world, 'manager', (await addFacility(world)).id);
}

/** A cashier of the inviter's facility, unless told otherwise. */
export function invite(inviter, values = {}) {
  return inviter.post('/staff/team', {
    fullName: 'Samira Kettani',
    email: `${randomUUID()}@example.com`,
    role: 'cashier',
    facilityId: inviter.facilityId,
    ...values,
  });
}

export const accept = (world, secret, password = PASSWORD) =>
  world.anyone.post('/staff/password', {secret, password});

export const signIn = (world, {email}, password = PASSWORD) =>
  world.anyone.post('/staff/login', {email, password});

/** The person that an answer signed in, with a client for their session. */
export async function signedIn(world, answer) {
  const {token, staff} = await ok(answer);
  return {...staff, details: staff, ...clientOf(world.url, token)};
}

export async function hire(world, inviter, values = {}) {
  const {email} = await ok(invite(inviter, values));
  return signedIn(world, accept(world, await lastSecretSentTo(world, email)));
}

export const isSignedIn = async person =>
  (await person.get('/staff/me')).status === 200;
