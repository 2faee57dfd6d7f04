import {
  LARGEST_IMPORT_BYTES,
  type ImportKind,
} from '@douz/domain/contracts/imports';
import {useTranslation} from 'react-i18next';
import {FailureNotice} from '../../components/State/FailureNotice';
import {toast} from '../../components/Toast/toast';
import {useStartImport} from '../../utils/hooks/imports';
import {ColumnGuide} from './ColumnGuide';
import {DropCard} from './DropCard';
import {FileCard} from './FileCard';
import {MEGABYTES} from './limits';
import {RunButtons, type RunActions} from './RunButtons';
import {RunProgress} from './RunProgress';
import {RunView} from './RunView';
import {TemplateCard} from './TemplateCard';

/** Choose a file, read its preview, then apply the very same bytes. */
export function ImportTab({kind}: {kind: ImportKind}) {
  const {t} = useTranslation();
  const start = useStartImport();
  const upload = start.variables;

  async function preview(file: File) {
    if (file.size > LARGEST_IMPORT_BYTES) {
      return toast.error(t('import.tooLarge', {megabytes: MEGABYTES}));
    }
    const bytes = await file.arrayBuffer().catch(() => undefined);
    return bytes?.byteLength
      ? start.mutate({kind, mode: 'preview', fileName: file.name, bytes})
      : toast.error(t('import.problems.unreadable_file'));
  }

  if (!upload) {
    return (
      <>
        <div className="grid gap-4 md:grid-cols-2">
          <TemplateCard kind={kind} />
          <DropCard onFile={preview} />
        </div>
        <ColumnGuide kind={kind} />
      </>
    );
  }
  const actions: RunActions = {
    onFile: preview,
    onApply: () => start.mutate({...upload, mode: 'apply'}),
    onRetry: () => start.mutate(upload),
    onLeave: start.reset,
  };
  if (start.data) {
    return <RunView key={start.data.id} started={start.data} {...actions} />;
  }
  return start.error ? (
    <FileCard
      name={upload.fileName}
      actions={<RunButtons status="interrupted" {...actions} />}>
      <FailureNotice error={start.error} />
    </FileCard>
  ) : (
    <FileCard name={upload.fileName}>
      <RunProgress label={t('import.progress.sending')} percent={0} />
    </FileCard>
  );
}
