import {accountSchema} from '@douz/domain/contracts/account';
import {
  challengeSchema,
  codeAnswerSchema,
  codeRequestSchema,
  credentialsSchema,
  newAccountSchema,
  passwordResetSchema,
  type NewAccount,
  type SignedIn,
} from '@douz/domain/contracts/auth';
import {parseInput} from '@douz/domain/failures/fields';
import {Refusal} from '@douz/domain/failures/refusal';
import {checkHolderAge} from '@douz/domain/rules/people';
import {MEMBER_SESSION_LIFETIME} from '@douz/domain/rules/sign-in';
import {toIso} from '@douz/domain/rules/time';
import {redeemCode, resendCode, sendCode, wrongCode} from '../challenges';
import type {AccountRow, Purpose} from '../records';
import {forMember, type RouteTable} from '../route';
import {newId, type World} from '../world';

/** Only a confirmed contact belongs to an account. */
export function ownerOf({records}: World, contact: string) {
  return records.accounts.find(
    ({email, phone, phoneConfirmed}) =>
      email === contact || (phoneConfirmed && phone === contact),
  );
}

export function endSessions(
  {records}: World,
  account: AccountRow,
  keptToken?: string,
) {
  records.sessions = records.sessions.filter(
    ({accountId, token}) => accountId !== account.id || token === keptToken,
  );
}

function openAccount({records, now}: World, details: NewAccount): AccountRow {
  const {fullName, birthDate, language = 'fr'} = details;
  const createdAt = toIso(now);
  const account: AccountRow = {
    ...details,
    id: newId(),
    authUid: newId(),
    phoneConfirmed: false,
    theme: 'system',
    language,
    createdAt,
    deletedAt: null,
  };
  records.accounts.push(account);
  records.people.push({
    id: newId(),
    accountId: account.id,
    fullName,
    birthDate,
    relation: 'self',
    photo: null,
    createdAt,
  });
  return account;
}

function startSession({records, now}: World, account: AccountRow): SignedIn {
  const token = newId();
  const expiresAt = now + MEMBER_SESSION_LIFETIME;
  records.sessions.push({token, accountId: account.id, expiresAt});
  return {token, account: accountSchema.parse(account)};
}

function accountToSignIn({records}: World, purpose: Purpose): AccountRow {
  const account = records.accounts.find(
    ({id}) => purpose.kind === 'sign-in' && id === purpose.accountId,
  );
  if (!account) {
    throw wrongCode();
  }
  return account;
}

/** Sends a contact's owner a sign-in code, so that no answer says who has an account. */
function challenge(world: World, contact: string, ifUnknown: Purpose) {
  const owner = ownerOf(world, contact);
  return sendCode(
    world,
    contact,
    owner ? {kind: 'sign-in', accountId: owner.id} : ifUnknown,
  );
}

export const authRoutes: RouteTable = {
  'POST /auth/signup': call => {
    const details = parseInput(newAccountSchema, call.body);
    checkHolderAge(details.birthDate, call.today);
    return challenge(call, details.email, {kind: 'sign-up', details});
  },

  'POST /auth/otp': call => {
    const {identifier} = parseInput(codeRequestSchema, call.body);
    return challenge(call, identifier, {kind: 'none'});
  },

  'POST /auth/otp/resend': call =>
    resendCode(call, parseInput(challengeSchema, call.body)),

  'POST /auth/otp/verify': call => {
    const {purpose, contact} = redeemCode(
      call,
      parseInput(codeAnswerSchema, call.body),
    );
    const account =
      purpose.kind === 'sign-up' && !ownerOf(call, contact)
        ? openAccount(call, purpose.details)
        : accountToSignIn(call, purpose);
    return startSession(call, account);
  },

  'POST /auth/login': call => {
    const {identifier, password} = parseInput(credentialsSchema, call.body);
    const account = call.records.accounts.find(
      row =>
        [row.email, row.phone].includes(identifier) &&
        row.password === password,
    );
    if (!account) {
      throw new Refusal('wrong_credentials');
    }
    return startSession(call, account);
  },

  'POST /auth/password-reset': call => {
    const reset = parseInput(passwordResetSchema, call.body);
    const account = accountToSignIn(call, redeemCode(call, reset).purpose);
    account.password = reset.password;
    endSessions(call, account);
    return startSession(call, account);
  },

  'DELETE /session': forMember(({records, token}) => {
    records.sessions = records.sessions.filter(other => other.token !== token);
  }),
};
