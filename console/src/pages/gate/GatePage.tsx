import {useTranslation} from 'react-i18next';
import {AtFacility} from '../../components/Page/AtFacility';
import {Page} from '../../components/Page/Page';
import {Tabs} from '../../components/Tabs/Tabs';
import {useMe} from '../../utils/hooks/session';
import {GatesTab} from './keys/GatesTab';
import {Station} from './Station';

export function GatePage() {
  const {t} = useTranslation();
  const {role} = useMe();
  return (
    <Page title={t('frame.sections.gate')}>
      <AtFacility>
        {({id}) =>
          role === 'guard' ? (
            <Station facilityId={id} />
          ) : (
            <Tabs
              label={t('frame.sections.gate')}
              tabs={[
                {
                  id: 'entries',
                  label: t('gate.entries'),
                  content: <Station facilityId={id} />,
                },
                {
                  id: 'keys',
                  label: t('gate.keys.tab'),
                  content: <GatesTab facilityId={id} />,
                },
              ]}
            />
          )
        }
      </AtFacility>
    </Page>
  );
}
