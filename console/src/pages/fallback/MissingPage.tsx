import {Routing} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {ButtonLink} from '../../components/Button/ButtonLink';
import {Card} from '../../components/Card/Card';
import {Page} from '../../components/Page/Page';
import {EmptyState} from '../../components/State/EmptyState';

export function MissingPage() {
  const {t} = useTranslation();
  return (
    <Page title={t('frame.missing.title')}>
      <Card>
        <EmptyState glyph={Routing} title={t('frame.missing.message')}>
          <ButtonLink href="/">{t('frame.missing.action')}</ButtonLink>
        </EmptyState>
      </Card>
    </Page>
  );
}
