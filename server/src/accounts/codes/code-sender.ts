import {channelOf, CODE_LIFETIME} from '@douz/domain/rules/sign-in';
import {MINUTE} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {Database} from '../../database/database';
import type {JobPayloads} from '../../jobs/enqueue';
import {OnJob} from '../../jobs/on-job';
import {Mailer} from '../../notifications/mailer';
import {SmsSender} from '../../notifications/sms-sender';
import {ownerOf} from '../account.queries';
import {challenges} from './challenges.tables';
import {codeTexts} from './code.texts';
import {CodesService} from './codes.service';

declare module '../../jobs/enqueue' {
  interface JobPayloads {
    send_code: {challengeId: string};
  }
}

const minutes = CODE_LIFETIME / MINUTE;

@Injectable()
export class CodeSender {
  constructor(
    private readonly db: Database,
    private readonly codes: CodesService,
    private readonly mailer: Mailer,
    private readonly sms: SmsSender,
  ) {}

  @OnJob('send_code')
  async send({challengeId}: JobPayloads['send_code']): Promise<void> {
    const [challenge] = await this.db
      .select()
      .from(challenges)
      .where(eq(challenges.id, challengeId));
    if (!challenge) {
      return;
    }
    const {contact, purpose} = challenge;
    const [owner] =
      purpose === 'contact' ? [] : await ownerOf(this.db, contact);
    const isForNobody = purpose === 'sign_in' && !owner;
    const code = isForNobody ? undefined : await this.codes.draw(challenge);
    if (!code) {
      return;
    }
    const {language} = owner ?? challenge;
    const t = codeTexts(language);
    if (channelOf(contact) === 'sms') {
      return this.sms.send(contact, t('sms', {code, minutes}));
    }
    return this.mailer.send(contact, {
      language,
      subject: t('subject'),
      paragraphs: [
        t(purpose === 'sign_up' && owner ? 'signed_up_before' : purpose),
      ],
      code,
      note: t('note', {minutes}),
    });
  }
}
