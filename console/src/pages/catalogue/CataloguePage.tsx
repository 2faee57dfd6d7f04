import {Navigate} from 'react-router';
import {QueryView} from '../../components/State/QueryView';
import {hasCode} from '../../services/http/ApiError';
import {usePreferences} from '../../store/preferences';
import {useManagedFacility} from '../../utils/hooks/catalogue';
import {useMe} from '../../utils/hooks/session';
import {FacilityPage} from './FacilityPage';

const toNetwork = <Navigate replace to="/catalogue/network" />;

function ChosenFacility({id}: {id: string}) {
  const query = useManagedFacility(id);
  return hasCode(query.error, 'not_found') ? (
    toNetwork
  ) : (
    <QueryView query={query}>{offer => <FacilityPage {...offer} />}</QueryView>
  );
}

/** The facility that is being worked at or, if there is none, the list of them. */
export function CataloguePage() {
  const chosenId = usePreferences(state => state.facilityId);
  const id = useMe().facilityId ?? chosenId;
  return id ? <ChosenFacility key={id} id={id} /> : toNetwork;
}
