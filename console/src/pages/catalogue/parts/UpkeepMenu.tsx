import {Edit2} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DialogOpener} from '../../../components/Dialog/DialogButton';
import {ActionMenu} from '../../../components/Menu/ActionMenu';
import {
  STANDING_GLYPHS,
  standingChange,
  StandingDialog,
  type Listed,
} from './StandingDialog';

interface Props extends Listed {
  /** It can be neither deleted nor archived. */
  isKept?: boolean;
  /** Its editor. */
  children?: DialogOpener;
}

export function UpkeepMenu({isKept, children, ...listed}: Props) {
  const {t} = useTranslation();
  const [open, setOpen] = useState<'editor' | 'standing'>();
  const close = () => setOpen(undefined);
  const change = standingChange(listed.item);
  const edit = {
    label: t('common.edit'),
    glyph: Edit2,
    onAction: () => setOpen('editor'),
  };
  const changeStanding = {
    label: t(`catalogue.standing.${change}.action`),
    glyph: STANDING_GLYPHS[change],
    destructive: change !== 'restore',
    onAction: () => setOpen('standing'),
  };
  return (
    <>
      <ActionMenu
        label={t('catalogue.actionsFor', {name: listed.name})}
        actions={[
          ...(children ? [edit] : []),
          ...(isKept ? [] : [changeStanding]),
        ]}
      />
      {open === 'editor' && children?.(close)}
      {open === 'standing' && <StandingDialog {...listed} onClose={close} />}
    </>
  );
}
