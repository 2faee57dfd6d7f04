import {importKinds} from '@douz/domain/contracts/imports';
import {useTranslation} from 'react-i18next';
import {Page} from '../../components/Page/Page';
import {Tabs} from '../../components/Tabs/Tabs';
import {ImportTab} from './ImportTab';
import {PastImports} from './PastImports';

export function ImportPage() {
  const {t} = useTranslation();
  return (
    <Page
      title={t('frame.sections.import')}
      description={t('import.description')}>
      <Tabs
        label={t('frame.sections.import')}
        tabs={[
          ...importKinds.map(kind => ({
            id: kind,
            label: t(`frame.sections.${kind}`),
            content: <ImportTab kind={kind} />,
          })),
          {
            id: 'history',
            label: t('import.history.tab'),
            content: <PastImports />,
          },
        ]}
      />
    </Page>
  );
}
