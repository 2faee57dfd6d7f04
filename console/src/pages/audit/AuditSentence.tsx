import {
  actionsByTopic,
  auditTopics,
  type AuditEntry,
} from '@douz/domain/contracts/audit';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../components/Icon/IconDisc';
import {useFormat} from '../../i18n/useFormat';
import {sections} from '../../navigation/sections';

export function AuditSentence({entry}: {entry: AuditEntry}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {action, label = '', amount = 0, count = 0, role} = entry;
  const topic = auditTopics.find(each =>
    actionsByTopic[each].some(known => known === action),
  );
  const glyph = sections.find(({name}) => name === topic)?.glyph;
  return (
    <span className="flex items-center gap-3">
      {glyph && (
        <IconDisc
          glyph={glyph}
          tone={amount > 0 ? 'violet' : 'neutral'}
          size={36}
        />
      )}
      {t(`actions.${action}`, {
        label: typeof label === 'string' ? label : format.name(label),
        amount: format.amount(amount),
        role: role && t(`roles.${role}`),
        count,
      })}
    </span>
  );
}
