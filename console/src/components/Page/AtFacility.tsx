import type {Workplace} from '@douz/domain/contracts/staff';
import {Buildings} from 'iconsax-reactjs';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {chooseFacility} from '../../store/preferences';
import {useWorkplace, useWorkplaceOptions} from '../../utils/hooks/workplaces';
import {ButtonLink} from '../Button/ButtonLink';
import {Combo} from '../Choice/Combo';
import {EmptyCard} from '../State/EmptyCard';

/** For work that happens at one facility. An administrator is asked which. */
export function AtFacility({
  children,
}: {
  children: (workplace: Workplace) => ReactNode;
}) {
  const {t} = useTranslation();
  const workplace = useWorkplace();
  const options = useWorkplaceOptions();
  if (workplace) {
    return <Fragment key={workplace.id}>{children(workplace)}</Fragment>;
  }
  const need = options.length > 0 ? 'chooseFacility' : 'noFacility';
  return (
    <EmptyCard
      glyph={Buildings}
      title={t(`frame.${need}.title`)}
      message={t(`frame.${need}.message`)}>
      {options.length > 0 ? (
        <Combo
          hideLabel
          label={t('frame.chooseFacility.title')}
          options={options}
          value={null}
          onChange={chooseFacility}
          className="w-80"
        />
      ) : (
        <ButtonLink href="/catalogue">
          {t('frame.noFacility.action')}
        </ButtonLink>
      )}
    </EmptyCard>
  );
}
