import type {
  Challenge,
  CodeAnswer,
  NewAccount,
  PasswordReset,
  SignedIn,
} from '@douz/domain/contracts/auth';
import type {Language} from '@douz/domain/contracts/values';
import {checkHolderAge} from '@douz/domain/rules/people';
import {Injectable} from '@nestjs/common';
import {eq, ne} from 'drizzle-orm';
import {insertPerson} from '../../beneficiaries/person.queries';
import {Database, type Transaction} from '../../database/database';
import {hashPassword} from '../../secrets/passwords';
import {SessionsService} from '../../secrets/sessions.service';
import {NetworkClock} from '../../time/network-clock';
import {accountView, ownerOf, updateAccount} from '../account.queries';
import {accounts} from '../accounts.tables';
import {challenges, type ChallengeRow} from '../codes/challenges.tables';
import {CodesService, wrongCode} from '../codes/codes.service';

/** Sign-up, sign-in and password reset: each proves a contact with a code. */
@Injectable()
export class CodeSignIn {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
  ) {}

  async signUp(
    details: NewAccount,
    language: Language,
    address: string,
  ): Promise<Challenge> {
    const {email: contact, fullName, phone, birthDate} = details;
    checkHolderAge(birthDate, this.clock.today());
    await this.codes.checkAllowed({contact}, address);
    const passwordHash = await hashPassword(details.password);
    const applicant = {fullName, phone, birthDate, passwordHash};
    return this.codes.issue({purpose: 'sign_up', contact, language, applicant});
  }

  async requestCode(
    contact: string,
    language: Language,
    address: string,
  ): Promise<Challenge> {
    await this.codes.checkAllowed({contact}, address);
    return this.codes.issue({purpose: 'sign_in', contact, language});
  }

  async signIn(answer: CodeAnswer, address: string): Promise<SignedIn> {
    const fits = ne(challenges.purpose, 'contact');
    const challenge = await this.codes.verify(answer, fits, address);
    return this.db.transaction(async tx => {
      await this.openAccountIfNew(tx, challenge);
      return this.signInOwner(tx, challenge);
    });
  }

  async resetPassword(
    reset: PasswordReset,
    address: string,
  ): Promise<SignedIn> {
    const fits = eq(challenges.purpose, 'sign_in');
    const challenge = await this.codes.verify(reset, fits, address);
    const passwordHash = await hashPassword(reset.password);
    return this.db.transaction(async tx => {
      const {account, token} = await this.signInOwner(tx, challenge);
      await updateAccount(tx, account.id, {passwordHash});
      await this.sessions.closeOthers(tx, account.id, token);
      return {token, account};
    });
  }

  /** An address that has an account keeps it as it is. */
  private async openAccountIfNew(
    tx: Transaction,
    {applicant, contact: email, language}: ChallengeRow,
  ): Promise<void> {
    if (!applicant) {
      return;
    }
    const createdAt = this.clock.now();
    const [account] = await tx
      .insert(accounts)
      .values({...applicant, email, language, createdAt})
      .onConflictDoNothing({target: accounts.email})
      .returning();
    if (account) {
      await insertPerson(
        tx,
        account.id,
        {...account, relation: 'self'},
        createdAt,
      );
    }
  }

  private async signInOwner(
    tx: Transaction,
    challenge: ChallengeRow,
  ): Promise<SignedIn> {
    const [owner] = await ownerOf(tx, challenge.contact).for('no key update');
    if (!owner) {
      throw wrongCode();
    }
    await this.codes.useUp(tx, challenge);
    const token = await this.sessions.openForMember(tx, owner.id);
    return {token, account: accountView(owner)};
  }
}
