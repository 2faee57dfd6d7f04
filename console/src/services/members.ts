import {parsed} from '@douz/domain/client/answers';
import {
  memberMatchesSchema,
  memberRecordSchema,
  type MemberCorrection,
  type MemberSearch,
} from '@douz/domain/contracts/members';
import {deskPaths as paths} from '../routes/desk';
import {http} from './http/client';

export const searchMembers = (search: MemberSearch) =>
  parsed(memberMatchesSchema, http.post(paths.memberSearch, search));

export const fetchMember = (id: string) =>
  parsed(memberRecordSchema, http.get(paths.member(id)));

export const correctMember = (id: string, correction: MemberCorrection) =>
  http.patch(paths.member(id), correction);

export const setMemberPhoto = (id: string, base64: string) =>
  http.put(paths.memberPhoto(id), {base64});

export const removeMemberPhoto = (id: string) =>
  http.delete(paths.memberPhoto(id));
