import {plusDays, WEEK_FROM_MONDAY} from '@douz/domain/rules/calendar';
import {bare, calledBy, type Examples, type Scene} from '../example';
import {insertRow} from '../rows';

const facilityNumbered = (number: number) => ({
  names: {
    fr: `Complexe sportif ${number}`,
    ar: `المركب الرياضي ${number}`,
    en: `Sports centre ${number}`,
  },
  cityNames: {fr: `Ville ${number % 60}`, ar: `مدينة ${number % 60}`},
  address: {fr: '12, avenue des Sports'},
  phone: '0535621478',
  lat: 34.02,
  lng: -5.01,
});

async function emptyFacility(scene: Scene, archivedAt?: string) {
  const {names, cityNames, lat, lng} = facilityNumbered(
    scene.facilities + scene.turn,
  );
  const columns = {
    names,
    city_names: cityNames,
    lat,
    lng,
    opening_hours: '[]',
    archived_at: archivedAt,
  };
  return {params: {id: await insertRow(scene, 'facilities', columns)}};
}

const newActivity = ({turn}: Scene) => ({
  names: {fr: `Aquagym ${turn}`},
  icon: 'swimming',
});

async function unusedActivity(scene: Scene) {
  return {
    params: {id: await insertRow(scene, 'activities', newActivity(scene))},
  };
}

/** A day of its own, after every subscription's end, so no family is written to. */
const closedDay = ({today, turn}: Scene) =>
  plusDays(today, 400 + (turn % 20_000));
const reasons = {fr: 'Travaux'};

export const facilityExamples: Examples = {
  ...calledBy('manager', {
    'GET /staff/catalogue/activities': bare,
    'GET /staff/catalogue/facilities': bare,
    'GET /staff/catalogue/facilities/{id}': ({facilityId: id}) => ({
      params: {id},
    }),
    'PUT /staff/catalogue/facilities/{id}': ({facility, facilityId: id}) => ({
      params: {id},
      body: facilityNumbered(facility),
    }),
    'PUT /staff/catalogue/facilities/{id}/hours': ({facilityId: id}) => {
      const openingHours = WEEK_FROM_MONDAY.map(weekday => ({
        weekday,
        open: '00:00',
        close: '24:00',
      }));
      return {params: {id}, body: {openingHours}};
    },
    'POST /staff/catalogue/facilities/{id}/closures': scene => ({
      params: {id: scene.facilityId},
      body: {startDate: closedDay(scene), endDate: closedDay(scene), reasons},
    }),
    'DELETE /staff/catalogue/facilities/{id}/closures/{closureId}':
      async scene => {
        const closureId = await insertRow(scene, 'closures', {
          facility_id: scene.facilityId,
          start_date: closedDay(scene),
          end_date: closedDay(scene),
          reasons,
        });
        return {params: {id: scene.facilityId, closureId}};
      },
  }),
  ...calledBy('admin', {
    'POST /staff/catalogue/activities': scene => ({body: newActivity(scene)}),
    'PUT /staff/catalogue/activities/{id}': async scene => ({
      ...(await unusedActivity(scene)),
      body: {...newActivity(scene), icon: 'fitness'},
    }),
    'DELETE /staff/catalogue/activities/{id}': unusedActivity,
    'POST /staff/catalogue/facilities': ({facilities, turn}) => ({
      body: facilityNumbered(facilities + turn),
    }),
    'DELETE /staff/catalogue/facilities/{id}': emptyFacility,
    'POST /staff/catalogue/facilities/{id}/restore': scene =>
      emptyFacility(scene, scene.today),
  }),
};
