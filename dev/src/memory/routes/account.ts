import {
  accountChangeSchema,
  accountSchema,
  contactChangeSchema,
  passwordChangeSchema,
  reauthenticationSchema,
} from '@douz/domain/contracts/account';
import {codeAnswerSchema} from '@douz/domain/contracts/auth';
import {parseInput} from '@douz/domain/failures/fields';
import {found, Refusal} from '@douz/domain/failures/refusal';
import {channelOf} from '@douz/domain/rules/sign-in';
import {redeemCode, sendCode, wrongCode} from '../challenges';
import {eraseAccount, personalDataOf} from '../personal-data';
import {forMember, type MemberCall, type RouteTable} from '../route';
import {ownedBy} from '../world';
import {endSessions, ownerOf} from './auth';
import {changePerson} from './beneficiaries';

function checkPassword(
  {account}: MemberCall,
  password: string,
  field = 'password',
) {
  if (password !== account.password) {
    throw new Refusal('wrong_password', {field});
  }
}

function reauthenticate(call: MemberCall): void {
  checkPassword(call, parseInput(reauthenticationSchema, call.body).password);
}

export const accountRoutes: RouteTable = {
  'GET /account': forMember(({account}) => accountSchema.parse(account)),

  'PATCH /account': forMember(call => {
    const {account, records} = call;
    const {fullName, birthDate, ...change} = parseInput(
      accountChangeSchema,
      call.body,
    );
    const self = ownedBy(account, records.people).find(
      ({relation}) => relation === 'self',
    );
    changePerson(call, found(self), {fullName, birthDate});
    if (change.phone && change.phone !== account.phone) {
      account.phoneConfirmed = false;
    }
    return accountSchema.parse(Object.assign(account, change));
  }),

  'DELETE /account': forMember(call => {
    reauthenticate(call);
    eraseAccount(call, call.account);
  }),

  'POST /account/contact': forMember(call => {
    const {identifier, password} = parseInput(contactChangeSchema, call.body);
    checkPassword(call, password);
    return sendCode(call, identifier, {
      kind: 'contact',
      accountId: call.account.id,
    });
  }),

  'POST /account/contact/verify': forMember(call => {
    const {account} = call;
    const {contact, purpose} = redeemCode(
      call,
      parseInput(codeAnswerSchema, call.body),
    );
    if (purpose.kind !== 'contact' || purpose.accountId !== account.id) {
      throw wrongCode();
    }
    if ((ownerOf(call, contact) ?? account) !== account) {
      throw new Refusal('contact_taken');
    }
    const change =
      channelOf(contact) === 'email'
        ? {email: contact}
        : {phone: contact, phoneConfirmed: true};
    return accountSchema.parse(Object.assign(account, change));
  }),

  'POST /account/password': forMember(call => {
    const change = parseInput(passwordChangeSchema, call.body);
    checkPassword(call, change.currentPassword, 'currentPassword');
    call.account.password = change.password;
    endSessions(call, call.account, call.token);
  }),

  'POST /account/password/check': forMember(reauthenticate),

  'GET /account/export': forMember(call => personalDataOf(call, call.account)),
};
