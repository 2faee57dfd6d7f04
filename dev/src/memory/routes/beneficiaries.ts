import {
  beneficiaryChangeSchema,
  newBeneficiarySchema,
  photoUploadSchema,
  type BeneficiaryChange,
} from '@douz/domain/contracts/beneficiaries';
import {parseInput} from '@douz/domain/failures/fields';
import {found, Refusal} from '@douz/domain/failures/refusal';
import {
  checkBorn,
  checkRoomInFamily,
  editedPerson,
} from '@douz/domain/rules/people';
import {toIso} from '@douz/domain/rules/time';
import {base64} from 'rfc4648';
import type {PersonRow} from '../records';
import {
  Attachment,
  forMember,
  type MemberCall,
  type RouteTable,
} from '../route';
import {currentSubscriptions, personView} from '../views';
import {byId, newId, ownedBy} from '../world';

const familyOf = (call: MemberCall) =>
  ownedBy(call.account, call.records.people);

const personOf = (call: MemberCall) => byId(familyOf(call), call.id);

const heldBy = (call: MemberCall, {id}: PersonRow) =>
  currentSubscriptions(call).filter(row => row.beneficiaryId === id);

export function changePerson(
  call: MemberCall,
  person: PersonRow,
  change: BeneficiaryChange,
): PersonRow {
  const {fullName, birthDate, relation} = editedPerson(
    person,
    change,
    heldBy(call, person),
    call.today,
  );
  if (relation === 'self') {
    Object.assign(call.account, {fullName, birthDate});
  }
  return Object.assign(person, {fullName, birthDate, relation});
}

function setPhoto(call: MemberCall, photo: PersonRow['photo']) {
  return personView(call, Object.assign(personOf(call), {photo}));
}

export const beneficiaryRoutes: RouteTable = {
  'GET /beneficiaries': forMember(call =>
    familyOf(call).map(person => personView(call, person)),
  ),

  'POST /beneficiaries': forMember(call => {
    const details = parseInput(newBeneficiarySchema, call.body);
    if (details.relation === 'self') {
      throw new Refusal('holder_is_fixed');
    }
    checkBorn(details.birthDate, call.today);
    checkRoomInFamily(familyOf(call).length);
    const person = {
      ...details,
      id: newId(),
      accountId: call.account.id,
      photo: null,
      createdAt: toIso(call.now),
    };
    call.records.people.push(person);
    return personView(call, person);
  }),

  'PATCH /beneficiaries/:id': forMember(call => {
    const change = parseInput(beneficiaryChangeSchema, call.body);
    return personView(call, changePerson(call, personOf(call), change));
  }),

  'DELETE /beneficiaries/:id': forMember(call => {
    const person = personOf(call);
    if (person.relation === 'self') {
      throw new Refusal('holder_is_fixed');
    }
    if (heldBy(call, person).length > 0) {
      throw new Refusal('beneficiary_subscribed');
    }
    call.records.people = call.records.people.filter(other => other !== person);
  }),

  'PUT /beneficiaries/:id/photo': forMember(call =>
    setPhoto(call, {id: newId(), ...parseInput(photoUploadSchema, call.body)}),
  ),

  'DELETE /beneficiaries/:id/photo': forMember(call => setPhoto(call, null)),

  'GET /beneficiaries/:id/photo': forMember(call => {
    const photo = found(personOf(call).photo);
    return new Attachment('image/jpeg', base64.parse(photo.base64));
  }),
};
