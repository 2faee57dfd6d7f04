import type {ManagedFacility} from '@douz/domain/contracts/managed-catalogue';
import {CalendarTick} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {TabIntro} from '../../../components/Tabs/TabIntro';
import {NoneYet} from '../parts/NoneYet';
import {Tiles} from '../parts/Tile';
import {ClosureDialog} from './ClosureDialog';
import {ClosureTile} from './ClosureTile';

export function ClosuresTab({facility}: {facility: ManagedFacility}) {
  const {t} = useTranslation();
  return (
    <>
      <TabIntro text={t('catalogue.closures.intro')}>
        <DialogButton label={t('catalogue.closures.add')}>
          {close => <ClosureDialog facilityId={facility.id} onClose={close} />}
        </DialogButton>
      </TabIntro>
      {facility.closures.length > 0 ? (
        <Tiles>
          {facility.closures.map(closure => (
            <ClosureTile
              key={closure.id}
              facilityId={facility.id}
              closure={closure}
            />
          ))}
        </Tiles>
      ) : (
        <NoneYet glyph={CalendarTick} subject="closures" />
      )}
    </>
  );
}
