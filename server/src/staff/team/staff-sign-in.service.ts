import type {PasswordChange} from '@douz/domain/contracts/account';
import type {
  PasswordChoice,
  StaffCredentials,
  StaffSession,
} from '@douz/domain/contracts/staff';
import {found, Refusal} from '@douz/domain/failures/refusal';
import {HOUR} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {Database, type Transaction} from '../../database/database';
import {addressBlockOf} from '../../limits/address-block';
import {RateLimits} from '../../limits/rate-limits.service';
import {hashPassword, verifyPassword} from '../../secrets/passwords';
import {SessionsService} from '../../secrets/sessions.service';
import {NetworkClock} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {staff} from '../staff.tables';
import {queueLink} from './link-mail';
import {linkHolder} from './password-links';
import {
  enabledStaff,
  endAccess,
  lockEnabled,
  staffView,
  updateStaff,
  type StaffRow,
} from './staff.queries';

const LINKS = {name: 'staff-link', most: 5, per: HOUR};
const LINKS_BY_ADDRESS = {name: 'staff-link-address', most: 100, per: HOUR};
const NOBODY = '00000000-0000-0000-0000-000000000000';

@Injectable()
export class StaffSignInService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly limits: RateLimits,
    private readonly sessions: SessionsService,
  ) {}

  async signIn(
    credentials: StaffCredentials,
    address: string,
  ): Promise<StaffSession> {
    const proven = await this.prove(credentials, address);
    const session =
      proven &&
      (await this.ifStillValid(proven, (tx, person) => this.open(tx, person)));
    if (!session) {
      throw new Refusal('wrong_credentials');
    }
    return session;
  }

  async changePassword(
    caller: {id: string; token: string; address: string},
    {currentPassword, password}: PasswordChange,
  ): Promise<void> {
    const [own] = await enabledStaff(this.db, eq(staff.id, caller.id));
    const proven = await this.prove(
      {email: found(own).email, password: currentPassword},
      caller.address,
    );
    const hash = await hashPassword(password);
    const changed =
      proven &&
      (await this.ifStillValid(proven, tx =>
        this.store(tx, caller.id, hash, caller.token),
      ));
    if (!changed) {
      throw new Refusal('wrong_password');
    }
  }

  /** Does the same work for an unknown address, so that nothing shows who is staff. */
  async sendLink(email: string, address: string): Promise<void> {
    await this.limits.spend(LINKS_BY_ADDRESS, addressBlockOf(address));
    await this.limits.spend(LINKS, email);
    const [person] = await enabledStaff(this.db, eq(staff.email, email));
    await queueLink(this.db, person?.id ?? NOBODY);
  }

  async choosePassword({
    secret,
    password,
  }: PasswordChoice): Promise<StaffSession> {
    const {id} = await linkHolder(this.db, secret, this.clock.now());
    const hash = await hashPassword(password);
    return this.db.transaction(async tx => {
      await lockEnabled(tx, id);
      // The link may have been used or withdrawn while the hash was made.
      await linkHolder(tx, secret, this.clock.now());
      return this.open(tx, await this.store(tx, id, hash));
    });
  }

  private prove({email, password}: StaffCredentials, address: string) {
    return this.limits.passwordAttempt(
      {who: `staff ${email}`, address},
      async () => {
        const [person] = await enabledStaff(this.db, eq(staff.email, email));
        return (await verifyPassword(person?.passwordHash, password))
          ? person
          : undefined;
      },
    );
  }

  /** A password is checked under no lock, so a reset may have come meanwhile. */
  private ifStillValid<Result>(
    proven: StaffRow,
    work: (tx: Transaction, person: StaffRow) => Promise<Result>,
  ) {
    return this.db.transaction(async tx => {
      const person = await lockEnabled(tx, proven.id);
      return person?.passwordHash === proven.passwordHash
        ? work(tx, person)
        : undefined;
    });
  }

  private async store(
    tx: Transaction,
    id: string,
    passwordHash: string,
    keptToken?: string,
  ) {
    const person = await updateStaff(tx, id, {passwordHash});
    await endAccess(tx, id, keptToken);
    await recordAudit(tx, {
      by: person,
      at: this.clock.now(),
      action: 'password_set',
      facilityId: person.facilityId,
      subjectId: id,
    });
    return person;
  }

  private async open(tx: Transaction, person: StaffRow): Promise<StaffSession> {
    const token = await this.sessions.openForStaff(tx, person.id);
    return {token, staff: staffView(person)};
  }
}
