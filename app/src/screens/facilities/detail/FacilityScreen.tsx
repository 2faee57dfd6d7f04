import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {QueryView} from '../../../components/State/QueryView';
import type {ScreenProps} from '../../../navigation/params';
import {useFacilities, useFacilityOffer} from '../../../utils/hooks/catalogue';
import {FacilityPage} from './FacilityPage';

export function FacilityScreen({route}: ScreenProps<'Facility'>) {
  const {t} = useTranslation();
  const {facilityId, ...wishes} = route.params;
  const offer = useFacilityOffer(facilityId);
  const {data: listed} = useFacilities();
  // The list has all but the plans, so the page opens at once, offline too.
  const facility = offer.data ?? listed?.find(({id}) => id === facilityId);

  return facility ? (
    <FacilityPage key={facilityId} {...{facility, offer, wishes}} />
  ) : (
    <ScrollScreen title={t('facilities.one')}>
      <QueryView query={offer} />
    </ScrollScreen>
  );
}
