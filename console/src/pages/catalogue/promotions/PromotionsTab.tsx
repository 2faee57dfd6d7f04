import {Gift} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {QueryView} from '../../../components/State/QueryView';
import {TabIntro} from '../../../components/Tabs/TabIntro';
import {useManagedPromotions} from '../../../utils/hooks/catalogue';
import {NoneYet} from '../parts/NoneYet';
import {Tiles} from '../parts/Tile';
import {useArchiveFilter} from '../parts/useArchiveFilter';
import {PromotionDialog} from './PromotionDialog';
import {PromotionTile} from './PromotionTile';

/** Those of one facility, or of the whole network. */
export function PromotionsTab({facilityId}: {facilityId?: string}) {
  const {t} = useTranslation();
  const query = useManagedPromotions();
  const {shown, archiveToggle} = useArchiveFilter(
    query.data?.filter(
      ({facilityIds}) => !facilityId || facilityIds.includes(facilityId),
    ) ?? [],
  );
  return (
    <>
      <TabIntro text={t('catalogue.promotions.intro')}>
        {archiveToggle}
        <DialogButton label={t('catalogue.promotions.add')}>
          {close => <PromotionDialog facilityId={facilityId} onClose={close} />}
        </DialogButton>
      </TabIntro>
      <QueryView query={query}>
        {() =>
          shown.length > 0 ? (
            <Tiles>
              {shown.map(promotion => (
                <PromotionTile key={promotion.id} promotion={promotion} />
              ))}
            </Tiles>
          ) : (
            <NoneYet glyph={Gift} subject="promotions" />
          )
        }
      </QueryView>
    </>
  );
}
