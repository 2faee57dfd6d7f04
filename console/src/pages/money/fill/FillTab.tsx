import {percentFilled} from '@douz/domain/rules/fill';
import {seatsLeft} from '@douz/domain/rules/slots';
import {Calendar, Graph, People, Ticket} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {ButtonLink} from '../../../components/Button/ButtonLink';
import {Figure} from '../../../components/Card/Figure';
import {Figures} from '../../../components/Card/Figures';
import {EmptyCard} from '../../../components/State/EmptyCard';
import {QueryView} from '../../../components/State/QueryView';
import {useFormat} from '../../../i18n/useFormat';
import {useFillReport} from '../../../utils/hooks/money';
import {FillByFacility} from './FillByFacility';
import {FillBySlot} from './FillBySlot';

export function FillTab() {
  const {t} = useTranslation();
  const {number} = useFormat();
  return (
    <QueryView query={useFillReport()}>
      {({total, byFacility, bySlot}) =>
        byFacility.length === 0 ? (
          <EmptyCard
            glyph={Calendar}
            title={t('money.fill.empty.title')}
            message={t('money.fill.empty.message')}>
            <ButtonLink href="/catalogue">
              {t('frame.noFacility.action')}
            </ButtonLink>
          </EmptyCard>
        ) : (
          <>
            <Figures>
              <Figure
                glyph={Graph}
                tone="lime"
                label={t('money.fill.now')}
                value={t('money.fill.percent', {percent: percentFilled(total)})}
              />
              <Figure
                glyph={People}
                tone="violet"
                label={t('money.fill.taken')}
                value={number(total.booked)}
              />
              <Figure
                glyph={Ticket}
                tone="sky"
                label={t('money.fill.left')}
                value={number(seatsLeft(total))}
              />
            </Figures>
            {bySlot.length > 0 ? (
              <FillBySlot rows={bySlot} />
            ) : (
              <FillByFacility rows={byFacility} />
            )}
          </>
        )
      }
    </QueryView>
  );
}
