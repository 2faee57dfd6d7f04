import {parsed} from '@douz/domain/client/answers';
import {
  accountSchema,
  type AccountChange,
  type ContactChange,
  type PasswordChange,
  type Reauthentication,
} from '@douz/domain/contracts/account';
import {challengeSchema, type CodeAnswer} from '@douz/domain/contracts/auth';
import {personalDataSchema} from '@douz/domain/contracts/personal-data';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';

export const accountService = (http: AxiosInstance) => ({
  read: () => parsed(accountSchema, http.get(paths.account.self)),
  change: (change: AccountChange) =>
    parsed(accountSchema, http.patch(paths.account.self, change)),
  changeContact: (change: ContactChange) =>
    parsed(challengeSchema, http.post(paths.account.contact, change)),
  verifyContact: (answer: CodeAnswer) =>
    parsed(accountSchema, http.post(paths.account.verifyContact, answer)),
  personalData: () =>
    parsed(personalDataSchema, http.get(paths.account.personalData)),
  async changePassword(change: PasswordChange) {
    await http.post(paths.account.password, change);
  },
  async checkPassword(proof: Reauthentication) {
    await http.post(paths.account.checkPassword, proof);
  },
  async remove(proof: Reauthentication) {
    await http.delete(paths.account.self, {data: proof});
  },
});
