import {useTranslation} from 'react-i18next';
import {useSearchParams} from 'react-router';
import {KeyHint} from '../../components/Button/KeyHint';
import {AtFacility} from '../../components/Page/AtFacility';
import {Page} from '../../components/Page/Page';
import {Tabs} from '../../components/Tabs/Tabs';
import {useShortcuts} from '../../utils/hooks/shortcuts';
import {CollectTab} from './collect/CollectTab';
import {RegisterTab} from './register/RegisterTab';
import {TillTab} from './till/TillTab';

const TASKS = [
  {id: 'collect', key: 'F2', Content: CollectTab},
  {id: 'register', key: 'F3', Content: RegisterTab},
  {id: 'till', key: 'F4', Content: TillTab},
] as const;

export function CounterPage() {
  const {t} = useTranslation();
  const [, setParams] = useSearchParams();
  useShortcuts(
    Object.fromEntries(
      TASKS.map(({id, key}) => [
        key,
        () => setParams({tab: id}, {replace: true}),
      ]),
    ),
  );
  return (
    <Page title={t('frame.sections.counter')}>
      <AtFacility>
        {workplace => (
          <Tabs
            label={t('frame.sections.counter')}
            tabs={TASKS.map(({id, key, Content}) => ({
              id,
              label: (
                <>
                  {t(`counter.${id}.tab`)}
                  <KeyHint>{key}</KeyHint>
                </>
              ),
              content: <Content facilityId={workplace.id} />,
            }))}
          />
        )}
      </AtFacility>
    </Page>
  );
}
