import type {PaymentReturn} from '@douz/domain/contracts/orders';
import type {Language} from '@douz/domain/contracts/values';
import type {Page} from './page';
import {pageTexts} from './texts';

export function noticePage(
  notice: PaymentReturn | 'paid' | 'over',
  language: Language,
): Page {
  const t = pageTexts(language);
  return {language, title: t(`${notice}Title`), text: t(`${notice}Text`)};
}
