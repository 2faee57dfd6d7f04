import type {Gate} from '@douz/domain/contracts/gate';
import {dateAt} from '@douz/domain/rules/time';
import {Key} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge/Badge';
import {Button} from '../../../components/Button/Button';
import {ConfirmDialog} from '../../../components/Dialog/ConfirmDialog';
import {IconDisc} from '../../../components/Icon/IconDisc';
import {Captioned} from '../../../components/Table/Captioned';
import {DataTable} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';
import {useRevokeGate} from '../../../utils/hooks/gate';

export function GateTable({gates}: {gates: readonly Gate[]}) {
  const {t} = useTranslation();
  const {instant, date} = useFormat();
  const zone = useZone();
  const revoke = useRevokeGate();
  const [revoking, setRevoking] = useState<Gate>();
  return (
    <>
      <DataTable
        label={t('gate.keys.tab')}
        rows={gates}
        rowKey={({id}) => id}
        columns={[
          {
            header: t('gate.keys.name'),
            cell: ({name, revokedAt}) => (
              <span className="flex items-center gap-3">
                <IconDisc
                  glyph={Key}
                  tone={revokedAt ? 'neutral' : 'lime'}
                  size={40}
                />
                <Captioned title={name} />
              </span>
            ),
          },
          {
            header: t('gate.keys.added'),
            cell: ({createdAt}) => instant(createdAt, zone),
          },
          {
            header: t('members.status'),
            cell: ({revokedAt}) =>
              revokedAt ? (
                <Badge>
                  {t('gate.keys.revokedOn', {
                    date: date(dateAt(Date.parse(revokedAt), zone)),
                  })}
                </Badge>
              ) : (
                <Badge tone="success">{t('gate.keys.inService')}</Badge>
              ),
          },
          {
            header: t('common.actions'),
            end: true,
            cell: gate =>
              !gate.revokedAt && (
                <Button variant="danger" onPress={() => setRevoking(gate)}>
                  {t('gate.keys.revoke')}
                </Button>
              ),
          },
        ]}
      />
      {revoking && (
        <ConfirmDialog
          destructive
          title={t('gate.keys.revokeTitle', {name: revoking.name})}
          message={t('gate.keys.revokeMessage')}
          confirmLabel={t('gate.keys.revoke')}
          onConfirm={() => revoke.mutateAsync(revoking.id)}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </>
  );
}
