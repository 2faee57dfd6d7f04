import {Archive, RotateLeft, Trash} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/Dialog/ConfirmDialog';
import {toast} from '../../../components/Toast/toast';
import {useRestore, useWithdraw} from '../../../utils/hooks/catalogue';

export interface Listed {
  /** The path of its list. */
  list: string;
  name: string;
  /** `sold` is undefined for a facility, whose history only the server knows. */
  item: {id: string; archived: boolean; sold?: boolean};
}

export const STANDING_GLYPHS = {
  restore: RotateLeft,
  archive: Archive,
  delete: Trash,
  remove: Trash,
};

export function standingChange({archived, sold}: Listed['item']) {
  if (archived) {
    return 'restore';
  }
  if (sold === undefined) {
    return 'remove';
  }
  return sold ? 'archive' : 'delete';
}

interface Props extends Listed {
  onClose: () => void;
  onDone?: () => void;
}

/** Deletes, archives or restores an item, whichever its state calls for. */
export function StandingDialog({list, name, item, onClose, onDone}: Props) {
  const {t} = useTranslation();
  const withdraw = useWithdraw(list, item.id);
  const restore = useRestore(list, item.id);
  const change = standingChange(item);

  async function confirm() {
    if (item.archived) {
      await restore.mutateAsync();
      toast.success(t('catalogue.standing.restored'));
    } else {
      const {outcome} = await withdraw.mutateAsync();
      toast.success(t(`catalogue.standing.${outcome}`));
    }
    onDone?.();
  }

  return (
    <ConfirmDialog
      title={t(`catalogue.standing.${change}.title`, {name})}
      message={t(`catalogue.standing.${change}.message`)}
      confirmLabel={t(`catalogue.standing.${change}.action`)}
      destructive={!item.archived}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
