import {parsed} from '@douz/domain/client/answers';
import type {PasswordChange} from '@douz/domain/contracts/account';
import {
  linkHolderSchema,
  staffMemberSchema,
  staffSessionSchema,
  type ForgottenPassword,
  type OwnSettings,
  type PasswordChoice,
  type PasswordLink,
  type StaffCredentials,
} from '@douz/domain/contracts/staff';
import {managementPaths as paths} from '../routes/management';
import {http} from './http/client';

export const signIn = (credentials: StaffCredentials) =>
  parsed(staffSessionSchema, http.post(paths.signIn, credentials));

export const signOut = () => http.delete(paths.session);

export const fetchMe = () => parsed(staffMemberSchema, http.get(paths.me));

export const saveSettings = (settings: OwnSettings) =>
  http.patch(paths.me, settings);

export const changePassword = (change: PasswordChange) =>
  http.post(paths.ownPassword, change);

export const askForLink = (request: ForgottenPassword) =>
  http.post(paths.forgottenPassword, request);

export const fetchLinkHolder = (link: PasswordLink) =>
  parsed(linkHolderSchema, http.post(paths.passwordLink, link));

export const choosePassword = (choice: PasswordChoice) =>
  parsed(staffSessionSchema, http.post(paths.password, choice));
