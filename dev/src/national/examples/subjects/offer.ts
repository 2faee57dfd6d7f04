import {plusDays} from '@douz/domain/rules/calendar';
import {MINUTE, toIso} from '@douz/domain/rules/time';
import {send} from '../../calls';
import {idOf, staffTokenOf} from '../../numbering';
import {bare, calledBy, type Examples, type Scene} from '../example';

const TENNIS = 3;
const activityId = idOf('activity', TENNIS);
const timeAt = (minutes: number) => toIso(minutes * MINUTE).slice(11, 16);

const newPlan = ({turn, facility}: Scene) => ({
  activityId,
  names: {fr: `Stage ${turn}`},
  durationMonths: 3,
  slotsPerWeek: 1,
  priceBands: [{minAge: 6, maxAge: 17, price: 250}],
  slotIds: [idOf('slot', (facility * 4 + TENNIS) * 25)],
});

/** At a minute of its own, before the numbered slots start. */
const newSlot = ({turn, facility}: Scene) => ({
  activityId,
  weekday: turn % 7,
  start: timeAt(1 + (turn % 599)),
  end: '10:00',
  capacity: 20,
  planIds: [idOf('plan 12 ', facility * 4 + TENNIS)],
});

/** For next year, so that it changes no price. */
const newPromotion = ({turn, facilityId, today}: Scene) => ({
  titles: {fr: 'Rentrée'},
  percentOff: 15,
  code: `RENTREE${turn}`,
  facilityIds: [facilityId],
  validFrom: plusDays(today, 365),
  validTo: plusDays(today, 395),
});

interface Collection {
  path: `/${string}`;
  idParam: string;
  table: string;
  draft(scene: Scene): object;
  /** The body that adds one, where it is not the draft itself. */
  addition?(scene: Scene): object;
}

/** Plans, slots and promotions are added, changed, removed and restored alike. */
function editsOf({
  path,
  idParam,
  table,
  draft,
  addition = draft,
}: Collection): Examples {
  async function existing(scene: Scene) {
    const answer = await send(scene.url, {
      method: 'POST',
      path: path.replace('{id}', scene.facilityId),
      token: staffTokenOf('manager', scene.facility),
      body: addition(scene),
    });
    const [{id}] = [JSON.parse(String(answer))].flat();
    return {params: {id: scene.facilityId, [idParam]: id}};
  }
  const item = `${path}/{${idParam}}`;
  return {
    [`POST ${path}`]: (scene: Scene) => ({
      params: {id: scene.facilityId},
      body: addition(scene),
    }),
    [`PUT ${item}`]: async (scene: Scene) => ({
      ...(await existing(scene)),
      body: draft(scene),
    }),
    [`DELETE ${item}`]: existing,
    [`POST ${item}/restore`]: async (scene: Scene) => {
      const {params} = await existing(scene);
      await scene.pool.query(
        `update ${table} set archived_at = $2 where id = $1`,
        [params[idParam], scene.today],
      );
      return {params};
    },
  };
}

export const offerExamples: Examples = calledBy('manager', {
  ...editsOf({
    path: '/staff/catalogue/facilities/{id}/plans',
    idParam: 'planId',
    table: 'plans',
    draft: newPlan,
  }),
  ...editsOf({
    path: '/staff/catalogue/facilities/{id}/slots',
    idParam: 'slotId',
    table: 'slots',
    draft: newSlot,
    addition: scene => ({slots: [newSlot(scene)]}),
  }),
  'GET /staff/catalogue/promotions': bare,
  ...editsOf({
    path: '/staff/catalogue/promotions',
    idParam: 'id',
    table: 'promotions',
    draft: newPromotion,
  }),
});
