import type {StaffMember} from '@douz/domain/contracts/staff';
import {rolesManagedBy} from '@douz/domain/rules/staff';
import {Edit2, Key, Sms, UserRemove, UserTick} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {ActionMenu} from '../../components/Menu/ActionMenu';
import {useMe} from '../../utils/hooks/session';

const GLYPHS = {
  edit: Edit2,
  reset: Key,
  resend: Sms,
  disable: UserRemove,
  enable: UserTick,
};

export interface Errand {
  change: keyof typeof GLYPHS;
  person: StaffMember;
}

const CHANGES: Record<StaffMember['status'] | 'own', Errand['change'][]> = {
  own: ['edit'],
  invited: ['edit', 'resend', 'disable'],
  active: ['edit', 'reset', 'disable'],
  disabled: ['edit', 'enable'],
};

interface Props {
  person: StaffMember;
  onErrand: (errand: Errand) => void;
}

export function ColleagueMenu({person, onErrand}: Props) {
  const {t} = useTranslation();
  const me = useMe();
  if (!rolesManagedBy(me.role).includes(person.role)) {
    return null;
  }
  const actions = CHANGES[person.id === me.id ? 'own' : person.status].map(
    change => ({
      label: change === 'edit' ? t('common.edit') : t(`staff.${change}.action`),
      glyph: GLYPHS[change],
      destructive: change === 'disable',
      onAction: () => onErrand({change, person}),
    }),
  );
  return (
    <ActionMenu
      label={t('staff.actionsFor', {name: person.fullName})}
      actions={actions}
    />
  );
}
