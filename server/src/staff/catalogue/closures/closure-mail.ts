import type {Localized} from '@douz/domain/contracts/values';
import {formatsIn} from '@douz/domain/format/formats';
import type {Period} from '@douz/domain/rules/calendar';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {closures, facilities} from '../../../catalogue/catalogue.tables';
import {Database} from '../../../database/database';
import {onlyRow} from '../../../database/rows';
import {OnJob} from '../../../jobs/on-job';
import {HolderMail} from '../../../notifications/members/holder-mail';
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
    private readonly holders: HolderMail,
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

  private send(
    event: 'closed' | 'lifted',
    news: ClosureNews,
    reasons?: Localized,
  ): Promise<void> {
    return this.holders.send(news.accountId, async language => {
      const {names} = onlyRow(
        await this.db
          .select()
          .from(facilities)
          .where(eq(facilities.id, news.facilityId)),
      );
      const t = closureTexts(language);
      const format = formatsIn(language);
      const values = {
        facility: format.name(names),
        from: format.date(news.startDate, 'withWeekday'),
        to: format.date(news.endDate, 'withWeekday'),
      };
      const length = news.startDate === news.endDate ? 'Day' : 'Days';
      return {
        language,
        subject: t(`${event}Subject`, values),
        paragraphs: [t(`${event}${length}`, values), t(`${event}Note`, values)],
        facts: reasons && [[t('reason'), format.name(reasons)]],
      };
    });
  }
}
