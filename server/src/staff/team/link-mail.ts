import {Inject, Injectable} from '@nestjs/common';
import {Database, type Queryable} from '../../database/database';
import {enqueueJob, type JobPayloads} from '../../jobs/enqueue';
import {OnJob} from '../../jobs/on-job';
import {Mailer} from '../../notifications/mailer';
import {SETTINGS, type Settings} from '../../settings/settings';
import {NetworkClock} from '../../time/network-clock';
import {linkTexts} from './link-mail.texts';
import {issueLink, linkKindFor} from './password-links';
import {lockEnabled} from './staff.queries';

declare module '../../jobs/enqueue' {
  interface JobPayloads {
    mail_password_link: {staffId: string};
  }
}

export function queueLink(db: Queryable, staffId: string): Promise<void> {
  return enqueueJob(db, 'mail_password_link', {staffId}, 'urgent');
}

@Injectable()
export class LinkMail {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly mailer: Mailer,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** The secret is drawn here, so that the queue never holds it. */
  @OnJob('mail_password_link')
  async send({staffId}: JobPayloads['mail_password_link']): Promise<void> {
    const {publicUrl, seller} = this.settings;
    const now = this.clock.now();
    const issued = await this.db.transaction(async tx => {
      const person = await lockEnabled(tx, staffId);
      return (
        person && {person, url: await issueLink(tx, person, {now, publicUrl})}
      );
    });
    if (!issued) {
      return;
    }
    const {email, fullName, language} = issued.person;
    const kind = linkKindFor(issued.person);
    const t = linkTexts(language);
    await this.mailer.send(email, {
      language,
      subject: t(`${kind}Subject`),
      paragraphs: [
        t('greeting', {name: fullName}),
        t(`${kind}Body`, {operator: seller.name}),
      ],
      link: {label: t('action'), url: issued.url},
      note: t(`${kind}Note`),
    });
  }
}
