import type {Localized} from '@douz/domain/contracts/values';
import {formatsIn} from '@douz/domain/format/formats';
import type {Period} from '@douz/domain/rules/calendar';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {accounts} from '../../../accounts/accounts.tables';
import {closures, facilities} from '../../../catalogue/catalogue.tables';
import {Database} from '../../../database/database';
import {OnJob} from '../../../jobs/on-job';
import {Mailer} from '../../../notifications/mailer';
import {closureTexts} from './closure.texts';

/** It carries the days, since a lifted closure has no row left. */
interface ClosureNews extends Period {
  closureId: string;
  facilityId: string;
  accountId: string;
}

declare module '../../../jobs/enqueue' {
  interface JobPayloads {
    mail_closure_added: ClosureNews;
    mail_closure_lifted: ClosureNews;
  }
}

@Injectable()
export class ClosureMail {
  constructor(
    private readonly db: Database,
    private readonly mailer: Mailer,
  ) {}

  @OnJob('mail_closure_added')
  async tellClosed(news: ClosureNews): Promise<void> {
    const [closure] = await this.db
      .select()
      .from(closures)
      .where(eq(closures.id, news.closureId));
    if (closure) {
      await this.send('closed', news, closure.reasons);
    }
  }

  @OnJob('mail_closure_lifted')
  tellLifted(news: ClosureNews): Promise<void> {
    return this.send('lifted', news);
  }

  private async send(
    event: 'closed' | 'lifted',
    news: ClosureNews,
    reasons?: Localized,
  ): Promise<void> {
    const {email, fullName, language} = accounts;
    const [holder] = await this.db
      .select({email, fullName, language, facilityNames: facilities.names})
      .from(accounts)
      .innerJoin(facilities, eq(facilities.id, news.facilityId))
      .where(eq(accounts.id, news.accountId));
    if (!holder) {
      return;
    }
    const t = closureTexts(holder.language);
    const format = formatsIn(holder.language);
    const values = {
      facility: format.name(holder.facilityNames),
      from: format.date(news.startDate, 'withWeekday'),
      to: format.date(news.endDate, 'withWeekday'),
    };
    const length = news.startDate === news.endDate ? 'Day' : 'Days';
    await this.mailer.send(holder.email, {
      language: holder.language,
      subject: t(`${event}Subject`, values),
      paragraphs: [
        t('greeting', {name: holder.fullName}),
        t(`${event}${length}`, values),
        t(`${event}Note`, values),
      ],
      facts: reasons && [[t('reason'), format.name(reasons)]],
    });
  }
}
