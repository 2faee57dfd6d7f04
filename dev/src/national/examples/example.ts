import type {StaffRole} from '@douz/domain/contracts/staff';
import type {Call} from '../calls';
import type {Deployment} from '../deployment';
import {familyOf, staffTokenOf} from '../numbering';

/** As OpenAPI writes it. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export type Scene = ReturnType<typeof nextScene>;

interface CallParts extends Omit<Call, 'method' | 'path'> {
  params?: Record<string, string>;
  query?: Record<string, string>;
}

/**
 * Sets up what one call needs. It leaves the numbered families, staff and
 * catalogue usable: whatever a call uses up is made for it.
 */
export type Example = (scene: Scene) => CallParts | Promise<CallParts>;

export type Examples = Record<Route, Example>;

let turnsTaken = 0;

/** Each turn has the next family, which is at the next facility. */
export function nextScene(deployment: Deployment) {
  const turn = turnsTaken++;
  const family = familyOf(turn, deployment.facilities);
  const {facility, facilityId} = family;
  const today = deployment.clock.today();
  return {...deployment, turn, today, family, facility, facilityId};
}

/** For a route that takes nothing. */
export const bare: Example = () => ({});

export const atFacility = ({facilityId}: Scene) => ({query: {facilityId}});

/** Signs in as the scene's family or staff, unless an example brings its own token. */
export function calledBy(
  caller: StaffRole | 'member',
  examples: Examples,
): Examples {
  const tokenIn = ({family, facility}: Scene) =>
    caller === 'member' ? family.token : staffTokenOf(caller, facility);
  return Object.fromEntries(
    Object.entries(examples).map(([route, example]) => [
      route,
      async (scene: Scene) => ({
        token: tokenIn(scene),
        ...(await example(scene)),
      }),
    ]),
  );
}

/** In the range kept for documentation. Limits count by /64. */
function addressOf(turn: number): string {
  const block = turn.toString(16).padStart(8, '0');
  return `2001:db8:${block.slice(0, 4)}:${block.slice(4)}::1`;
}

/** A call that will succeed, on a server that trusts loopback as its proxy. */
export async function prepareCall(
  scene: Scene,
  route: string,
  example: Example,
): Promise<Call> {
  const {params = {}, query, headers, ...parts} = await example(scene);
  const [method, template = ''] = route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_, name) => params[name] ?? '');
  return {
    ...parts,
    method,
    path: query ? `${path}?${new URLSearchParams(query)}` : path,
    headers: {'x-forwarded-for': addressOf(scene.turn), ...headers},
  };
}
