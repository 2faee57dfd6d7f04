import {useTranslation} from 'react-i18next';
import {IconButton} from '../Button/IconButton';
import {ChevronBack, ChevronNext} from '../Icon/marks';

interface Props {
  summary: string;
  /** Each is left out at its end of the list. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function Pager({summary, onPrevious, onNext}: Props) {
  const {t} = useTranslation();
  return (
    <div className="flex items-center gap-2 border-t border-hairline pt-3">
      <p role="status" className="flex-1 text-small text-ink-soft">
        {summary}
      </p>
      <IconButton
        mirrored
        variant="filled"
        glyph={ChevronBack}
        label={t('common.previousPage')}
        isDisabled={!onPrevious}
        onPress={onPrevious}
      />
      <IconButton
        mirrored
        variant="filled"
        glyph={ChevronNext}
        label={t('common.nextPage')}
        isDisabled={!onNext}
        onPress={onNext}
      />
    </div>
  );
}
