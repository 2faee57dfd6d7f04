import type {AuditQuery} from '@douz/domain/contracts/audit';
import {ClipboardText} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/State/EmptyState';
import {QueryView} from '../../components/State/QueryView';
import {Pager} from '../../components/Table/Pager';
import {useAudit} from '../../utils/hooks/audit';
import {AuditTable} from './AuditTable';

export function AuditEntries({query}: {query: AuditQuery}) {
  const {t} = useTranslation();
  // Where each page after the first begins.
  const [starts, setStarts] = useState<number[]>([]);
  const audit = useAudit({...query, before: starts.at(-1)});
  return (
    <QueryView query={audit}>
      {({entries, next}) =>
        entries.length === 0 ? (
          <EmptyState
            glyph={ClipboardText}
            title={t('audit.empty.title')}
            message={t('audit.empty.message')}
          />
        ) : (
          <div
            aria-busy={audit.isPlaceholderData}
            className="aria-busy:opacity-60">
            <AuditTable entries={entries} />
            {(next !== null || starts.length > 0) && (
              <Pager
                summary={t('audit.page', {page: starts.length + 1})}
                onPrevious={
                  starts.length > 0
                    ? () => setStarts(starts.slice(0, -1))
                    : undefined
                }
                onNext={
                  next === null
                    ? undefined
                    : () =>
                        audit.isPlaceholderData || setStarts([...starts, next])
                }
              />
            )}
          </div>
        )
      }
    </QueryView>
  );
}
