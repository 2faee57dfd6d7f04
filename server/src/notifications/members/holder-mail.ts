import type {Language} from '@douz/domain/contracts/values';
import {Injectable} from '@nestjs/common';
import {accountWithId} from '../../accounts/account.queries';
import {Database} from '../../database/database';
import type {Letter} from '../letter';
import {Mailer} from '../mailer';
import {memberTexts} from './member.texts';

/** Writes to an account's holder by name, in their language. */
@Injectable()
export class HolderMail {
  constructor(
    private readonly db: Database,
    private readonly mailer: Mailer,
  ) {}

  /** Sends nothing for a deleted account. */
  async send(
    accountId: string | null,
    write: (language: Language) => Letter | Promise<Letter>,
  ): Promise<void> {
    const [holder] = await accountWithId(this.db).execute({id: accountId});
    if (holder) {
      const {email, language, fullName: name} = holder;
      const letter = await write(language);
      await this.mailer.send(email, {
        ...letter,
        paragraphs: [
          memberTexts(language)('greeting', {name}),
          ...letter.paragraphs,
        ],
      });
    }
  }
}
