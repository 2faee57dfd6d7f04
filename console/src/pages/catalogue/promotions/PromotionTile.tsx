import type {ManagedPromotion} from '@douz/domain/contracts/managed-catalogue';
import {mayEditPromotion} from '@douz/domain/rules/catalogue/network';
import {isRunning} from '@douz/domain/rules/promotions';
import {Archive, Location, TicketDiscount} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge/Badge';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {cataloguePaths} from '../../../routes/catalogue';
import {useToday} from '../../../utils/hooks/clock';
import {useMe} from '../../../utils/hooks/session';
import {Tile} from '../parts/Tile';
import {UpkeepMenu} from '../parts/UpkeepMenu';
import {PromotionDialog} from './PromotionDialog';

function Validity({promotion}: {promotion: ManagedPromotion}) {
  const {t} = useTranslation();
  const today = useToday();
  if (promotion.archived) {
    return <Badge glyph={Archive}>{t('catalogue.promotions.archived')}</Badge>;
  }
  if (isRunning(promotion, today)) {
    return <Badge tone="success">{t('catalogue.running')}</Badge>;
  }
  return today < promotion.validFrom ? (
    <Badge tone="sky">{t('catalogue.upcoming')}</Badge>
  ) : (
    <Badge>{t('catalogue.promotions.ended')}</Badge>
  );
}

export function PromotionTile({promotion}: {promotion: ManagedPromotion}) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useCatalogueWords();
  const isEditable = mayEditPromotion(promotion, useMe().facilityId);
  const name = format.name(promotion.titles);
  return (
    <Tile
      title={name}
      caption={words.days(promotion.validFrom, promotion.validTo)}
      picture={
        <span
          dir="ltr"
          className="grid size-14 shrink-0 place-items-center rounded-full bg-mauve-tint font-bold text-mauve-ink">
          −{promotion.percentOff}%
        </span>
      }
      menu={
        isEditable && (
          <UpkeepMenu
            list={cataloguePaths.promotions}
            name={name}
            item={promotion}>
            {close => <PromotionDialog promotion={promotion} onClose={close} />}
          </UpkeepMenu>
        )
      }>
      <div className="mt-auto flex flex-wrap gap-2">
        <Validity promotion={promotion} />
        <Badge glyph={Location}>
          {t('catalogue.promotions.facilityCount', {
            count: promotion.facilityIds.length,
          })}
        </Badge>
        {promotion.code && (
          <Badge tone="mauve" glyph={TicketDiscount}>
            <bdi className="whitespace-normal break-all">{promotion.code}</bdi>
          </Badge>
        )}
      </div>
      {!isEditable && (
        <p className="text-small font-normal text-ink-hint">
          {t('catalogue.promotions.shared')}
        </p>
      )}
    </Tile>
  );
}
