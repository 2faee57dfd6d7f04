import type {FatouratiBill} from '@douz/domain/contracts/orders';
import Global from 'iconsax-react-native/dist/esm/Global';
import {useTranslation} from 'react-i18next';
import {MenuRow} from '../../../components/Menu/MenuRow';
import {Section} from '../../../components/Screen/Section';
import {useOpenLink} from '../../../utils/hooks/links';

// The addresses come from the processor: only web pages are opened, never other apps.
const WEB_PAGE = /^https?:\/\//i;

export function PaymentSites({bill}: {bill: FatouratiBill}) {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  const sites = bill.sites.filter(({url}) => WEB_PAGE.test(url));
  return (
    sites.length > 0 && (
      <Section title={t('payment.fatourati.sites')}>
        {sites.map(({name, url}) => (
          <MenuRow
            key={name + url}
            glyph={Global}
            label={name}
            onPress={() => openLink(url)}
          />
        ))}
      </Section>
    )
  );
}
