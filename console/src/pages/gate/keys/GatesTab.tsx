import {Key} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {TabIntro} from '../../../components/Tabs/TabIntro';
import {useGates} from '../../../utils/hooks/gate';
import {GateTable} from './GateTable';
import {NewGateDialog} from './NewGateDialog';

export function GatesTab({facilityId}: {facilityId: string}) {
  const {t} = useTranslation();
  const query = useGates(facilityId);
  return (
    <>
      <TabIntro text={t('gate.keys.intro')}>
        <DialogButton label={t('gate.keys.add')}>
          {close => <NewGateDialog facilityId={facilityId} onClose={close} />}
        </DialogButton>
      </TabIntro>
      <QueryView query={query}>
        {gates => (
          <Card>
            {gates.length > 0 ? (
              <GateTable gates={gates} />
            ) : (
              <EmptyState
                glyph={Key}
                title={t('gate.keys.empty')}
                message={t('gate.keys.emptyHint')}
              />
            )}
          </Card>
        )}
      </QueryView>
    </>
  );
}
