import {AddCircle, Key} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {Card} from '../../../components/Card/Card';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {useGates} from '../../../utils/hooks/gate';
import {GateTable} from './GateTable';
import {NewGateDialog} from './NewGateDialog';

export function GatesTab({facilityId}: {facilityId: string}) {
  const {t} = useTranslation();
  const query = useGates(facilityId);
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <p className="max-w-2xl flex-1 basis-64 font-normal text-ink-soft">
          {t('gate.keys.intro')}
        </p>
        <Button glyph={AddCircle} onPress={() => setAdding(true)}>
          {t('gate.keys.add')}
        </Button>
      </div>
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
      {isAdding && (
        <NewGateDialog
          facilityId={facilityId}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
