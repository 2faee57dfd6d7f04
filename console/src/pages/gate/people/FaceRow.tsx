import type {Face} from '@douz/domain/contracts/gate';
import type {PropsWithChildren} from 'react';
import {Button} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {Person} from '../../../components/Avatar/Person';
import {useFormat} from '../../../i18n/useFormat';

export interface Choosing {
  onChoose: (face: Face) => void;
}

interface Props extends PropsWithChildren, Choosing {
  face: Face;
  details?: string[];
}

export function FaceRow({face, details = [], onChoose, children}: Props) {
  const {t} = useTranslation();
  const {list} = useFormat();
  return (
    <li>
      <Button
        onPress={() => onChoose(face)}
        className="focus-ring flex min-h-14 w-full items-center gap-3 rounded-2xl p-2 text-start -outline-offset-2 data-[hovered]:bg-quiet data-[pressed]:opacity-70">
        <Person
          name={face.fullName}
          photoUrl={face.photoUrl}
          caption={list([t('members.age', {count: face.age}), ...details])}
        />
        <span className="ms-auto shrink-0">{children}</span>
      </Button>
    </li>
  );
}
