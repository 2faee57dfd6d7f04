import type {Tally} from '@douz/domain/contracts/imports';
import {Buildings, Calendar, People, Ticket, Weight} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Figure} from '../../components/Card/Figure';
import {Figures} from '../../components/Card/Figures';
import {useFormat} from '../../i18n/useFormat';

const GLYPHS = {
  facilities: Buildings,
  activities: Weight,
  plans: Ticket,
  slots: Calendar,
  members: People,
};

export function Tallies({tallies}: {tallies: readonly Tally[]}) {
  const {t} = useTranslation();
  const {number} = useFormat();
  return (
    <Figures>
      {tallies.map(({subject, added, changed, unchanged}) => (
        <Figure
          key={subject}
          glyph={GLYPHS[subject]}
          tone={added + changed > 0 ? 'lime' : 'neutral'}
          label={t(`import.added.${subject}`)}
          value={number(added)}
          detail={t(changed > 0 ? 'import.changedAndKept' : 'import.kept', {
            changed: number(changed),
            unchanged: number(unchanged),
          })}
        />
      ))}
    </Figures>
  );
}
