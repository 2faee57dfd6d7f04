import {Location} from 'iconsax-reactjs';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Combo} from '../../components/Choice/Combo';
import {IconDisc} from '../../components/Icon/IconDisc';
import {Captioned} from '../../components/Table/Captioned';
import {useFormat} from '../../i18n/useFormat';
import {chooseFacility} from '../../store/preferences';
import {useMe} from '../../utils/hooks/session';
import {useWorkplace, useWorkplaceOptions} from '../../utils/hooks/workplaces';

const ALL = 'all';

/** Names the facility that pages are about. An administrator can change it. */
export function FacilitySwitch() {
  const {t} = useTranslation();
  const format = useFormat();
  const {role} = useMe();
  const workplace = useWorkplace();
  const facilities = useWorkplaceOptions();
  const options = useMemo(
    () => [{value: ALL, label: t('frame.allFacilities')}, ...facilities],
    [facilities, t],
  );

  if (workplace && role !== 'admin') {
    return (
      <div className="flex items-center gap-3 max-lg:px-1">
        <span className="max-lg:hidden">
          <IconDisc glyph={Location} tone="lime" />
        </span>
        <Captioned
          title={format.name(workplace.names)}
          caption={format.name(workplace.cityNames)}
        />
      </div>
    );
  }
  return (
    <Combo
      hideLabel
      label={t('frame.workingAt')}
      glyph={Location}
      options={options}
      value={workplace?.id ?? ALL}
      onChange={id => chooseFacility(id === ALL ? null : id)}
      className="max-w-sm"
    />
  );
}
