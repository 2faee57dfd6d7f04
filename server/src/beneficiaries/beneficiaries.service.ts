import type {
  Beneficiary,
  BeneficiaryChange,
  NewBeneficiary,
} from '@douz/domain/contracts/beneficiaries';
import {Refusal} from '@douz/domain/failures/refusal';
import {checkBorn, checkRoomInFamily} from '@douz/domain/rules/people';
import {HOUR, toIso} from '@douz/domain/rules/time';
import {Inject, Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {lockAccount} from '../accounts/lock-account';
import {Database} from '../database/database';
import {onlyRow} from '../database/rows';
import {RateLimits} from '../limits/rate-limits.service';
import {expireLapsedOrders} from '../orders/order-state';
import {SETTINGS, type Settings} from '../settings/settings';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import {NetworkClock} from '../time/network-clock';
import {beneficiaries} from './beneficiaries.tables';
import {changePerson} from './change-person';
import {ratesHeldBy, unlinkRegistrations} from './holdings';
import {
  familyOfAccount,
  familyPhoto,
  insertPerson,
  lockRelative,
  type PersonRow,
} from './person.queries';
import {preparePhoto, storePhoto} from './photos';

const PHOTO_UPLOADS = {name: 'photo', most: 120, per: HOUR};

@Injectable()
export class BeneficiariesService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly limits: RateLimits,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async list(accountId: string): Promise<Beneficiary[]> {
    const family = await familyOfAccount(this.db).execute({accountId});
    return family.map(person => this.view(accountId, person));
  }

  async add(accountId: string, details: NewBeneficiary): Promise<Beneficiary> {
    const {now, today} = this.clock.read();
    if (details.relation === 'self') {
      throw new Refusal('holder_is_fixed', {field: 'relation'});
    }
    checkBorn(details.birthDate, today);
    return this.db.transaction(async tx => {
      await lockAccount(tx, accountId);
      checkRoomInFamily(
        await tx.$count(beneficiaries, eq(beneficiaries.accountId, accountId)),
      );
      return this.view(
        accountId,
        await insertPerson(tx, accountId, details, now),
      );
    });
  }

  change(
    accountId: string,
    id: string,
    change: BeneficiaryChange,
  ): Promise<Beneficiary> {
    return this.db.transaction(async tx => {
      const person = await lockRelative(tx, accountId, id);
      return this.view(
        accountId,
        await changePerson(tx, person, change, this.clock.read()),
      );
    });
  }

  remove(accountId: string, id: string): Promise<void> {
    return this.db.transaction(async tx => {
      const person = await lockRelative(tx, accountId, id);
      const now = this.clock.now();
      if (person.relation === 'self') {
        throw new Refusal('holder_is_fixed');
      }
      if ((await ratesHeldBy(tx, id, now)).length > 0) {
        throw new Refusal('beneficiary_subscribed');
      }
      await expireLapsedOrders(tx, now, accountId);
      await unlinkRegistrations(tx, eq(subscriptions.beneficiaryId, id));
      await tx.delete(beneficiaries).where(eq(beneficiaries.id, id));
    });
  }

  async photo(accountId: string, id: string): Promise<Buffer | undefined> {
    const [photo] = await familyPhoto(this.db).execute({accountId, id});
    return photo?.jpeg;
  }

  async uploadPhoto(
    accountId: string,
    id: string,
    base64: string,
  ): Promise<Beneficiary> {
    await this.limits.spend(PHOTO_UPLOADS, accountId);
    return this.setPhoto(accountId, id, await preparePhoto(base64));
  }

  setPhoto(
    accountId: string,
    id: string,
    jpeg: Buffer | null,
  ): Promise<Beneficiary> {
    return this.db.transaction(async tx => {
      await lockRelative(tx, accountId, id);
      const now = this.clock.now();
      await storePhoto(tx, id, jpeg, now);
      const changed = await tx
        .update(beneficiaries)
        .set({identityChangedAt: now})
        .where(eq(beneficiaries.id, id))
        .returning();
      return this.view(accountId, onlyRow(changed));
    });
  }

  private view(accountId: string, person: PersonRow): Beneficiary {
    const {id, fullName, birthDate, relation, photoSetAt} = person;
    return {
      id,
      accountId,
      fullName,
      birthDate,
      relation,
      photoUrl: photoSetAt
        ? `${this.settings.publicUrl}/beneficiaries/${id}/photo?v=${photoSetAt}`
        : null,
      createdAt: toIso(person.createdAt),
    };
  }
}
