import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import type {Glyph} from '../../../components/Icon/Icon';
import {EmptyState} from '../../../components/State/EmptyState';

interface Props {
  glyph: Glyph;
  subject: 'activities' | 'plans' | 'slots' | 'closures' | 'promotions';
}

export function EmptyCard({glyph, subject}: Props) {
  const {t} = useTranslation();
  return (
    <Card>
      <EmptyState
        glyph={glyph}
        tone={subject === 'promotions' ? 'mauve' : 'lime'}
        title={t(`catalogue.${subject}.empty.title`)}
        message={t(`catalogue.${subject}.empty.message`)}
      />
    </Card>
  );
}
