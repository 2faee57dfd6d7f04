import type {Face} from '@douz/domain/contracts/gate';
import {Eye} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {useShortcuts} from '../../../utils/hooks/shortcuts';
import {FacePlate} from './FacePlate';
import {Signal} from './Signal';

interface Props {
  face: Face;
  onLetIn: () => void;
  onCancel: () => void;
}

export function Candidate({face, onLetIn, onCancel}: Props) {
  const {t} = useTranslation();
  useShortcuts({Escape: onCancel});
  return (
    <Signal
      look="calm"
      glyph={Eye}
      title={t('gate.candidate.title')}
      message={t('gate.candidate.message')}>
      <FacePlate face={face} />
      <div className="flex flex-wrap justify-center gap-2 *:min-h-12 *:!px-8">
        <Button autoFocus onPress={() => onLetIn()}>
          {t('gate.candidate.letIn')}
        </Button>
        <Button variant="outline" onPress={() => onCancel()}>
          {t('common.cancel')}
        </Button>
      </div>
    </Signal>
  );
}
