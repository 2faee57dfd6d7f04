import {activities, facilities, plans} from './catalogue.tables';
import {comingClosures} from './facility.queries';

/** `Purchased`, in a query that joins the three tables and has a `today` placeholder. */
export const purchasedColumns = {
  planId: plans.id,
  plan: {names: plans.names, durationMonths: plans.durationMonths},
  activity: {id: activities.id, names: activities.names, icon: activities.icon},
  facility: {
    id: facilities.id,
    names: facilities.names,
    cityNames: facilities.cityNames,
    openingHours: facilities.openingHours,
    closures: comingClosures,
  },
};
