import {Routing} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {ButtonLink} from '../../components/Button/ButtonLink';
import {Page} from '../../components/Page/Page';
import {EmptyCard} from '../../components/State/EmptyCard';

export function MissingPage() {
  const {t} = useTranslation();
  return (
    <Page title={t('frame.missing.title')}>
      <EmptyCard glyph={Routing} title={t('frame.missing.message')}>
        <ButtonLink href="/">{t('frame.missing.action')}</ButtonLink>
      </EmptyCard>
    </Page>
  );
}
