import {useTranslation} from 'react-i18next';
import type {Glyph} from '../../../components/Icon/Icon';
import {EmptyCard} from '../../../components/State/EmptyCard';

interface Props {
  glyph: Glyph;
  subject: 'activities' | 'plans' | 'slots' | 'closures' | 'promotions';
}

export function NoneYet({glyph, subject}: Props) {
  const {t} = useTranslation();
  return (
    <EmptyCard
      glyph={glyph}
      tone={subject === 'promotions' ? 'mauve' : 'lime'}
      title={t(`catalogue.${subject}.empty.title`)}
      message={t(`catalogue.${subject}.empty.message`)}
    />
  );
}
