// Lists of on-site members, as an office would import them.
import {randomBytes} from 'node:crypto';
import {plusDays} from '@douz/domain/rules/calendar';
import type {Deployment} from './deployment';

const TITLES = [
  'Nom complet',
  'Date de naissance',
  'Centre',
  'Activité',
  'Formule',
  'Date de début',
  'Créneaux',
  'Téléphone',
];

/** A name that nobody else has. */
export function rareName(): string {
  const letters = randomBytes(8).map(byte => 97 + (byte % 26));
  return `Zoubida Ben${String.fromCharCode(...letters)}`;
}

/** A yearly fitness plan with two late slots, which no list can fill. */
async function openClubs(
  {pool}: Deployment,
  facilities: number[],
): Promise<void> {
  await pool.query(
    `with plan as (
      insert into plans (id, facility_id, activity_id, names, duration_months, slots_per_week, price_bands)
      select id_of('club', f), facility_id, activity_id, '{"fr": "Club"}', 12, 2, price_bands
      from unnest($1::int[]) f join plans on id = id_of('plan 12 ', f * 4 + 1)
      on conflict do nothing returning *
    ), offered as (
      insert into slots (facility_id, activity_id, weekday, start_time, end_time, capacity)
      select facility_id, activity_id, weekday, '20:00', '21:00', 100000 from plan, unnest(array[1, 4]) weekday
      returning id, facility_id
    )
    insert into plan_slots select plan.id, offered.id from plan join offered using (facility_id)`,
    [facilities],
  );
}

/** The titles, then new people spread over the facilities, where room is made for them. */
export async function memberList(
  deployment: Deployment,
  length: number,
  facilities: number[],
): Promise<string[][]> {
  await openClubs(deployment, facilities);
  const today = deployment.clock.today();
  const members = Array.from({length}, (_, row) => [
    rareName(),
    plusDays('1970-01-01', row % 15_000),
    `Complexe sportif ${facilities[row % facilities.length]}`,
    'Fitness',
    'Club',
    plusDays(today, -(row % 200)),
    'lundi 20:00, jeudi 20:00',
    `07${10_000_000 + row}`,
  ]);
  return [TITLES, ...members];
}

export function csvOf(rows: string[][]): Buffer {
  return Buffer.from(rows.map(cells => cells.join(';')).join('\r\n'));
}
