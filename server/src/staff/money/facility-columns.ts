import {facilities} from '../../catalogue/catalogue.tables';

/** How a report's row names its facility. */
export const facilityColumns = {
  facilityId: facilities.id,
  facilityNames: facilities.names,
  cityNames: facilities.cityNames,
};
