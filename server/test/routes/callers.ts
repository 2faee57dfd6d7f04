import {exchange} from '@douz/dev/national/calls';
import {addHolder, hire} from '@douz/dev/national/examples/people';
import {gateKeyOf, idOf} from '@douz/dev/national/numbering';
import {jobsDone} from '../support/inbox';
import {marksOfFacility, marksOfFamily} from './belongings';
import {importsDone} from './network';
import {STRANGERS} from './who-gets-in';
import {isBookkeeping, takeWrites} from './writes';

export const roleOf = caller => caller.replace('other ', '');
export const kindOf = caller =>
  /nobody|member|gate/.test(caller) ? roleOf(caller) : 'staff';

async function tokenOf(caller, {scene, call}) {
  switch (caller) {
    case 'nobody':
      return undefined;
    case 'member':
      return call.token?.startsWith('member') ? call.token : scene.family.token;
    case 'other member':
      return (await addHolder(scene)).token;
    case 'gate':
      return gateKeyOf(scene.facility);
    default: {
      const facility = STRANGERS.includes(caller)
        ? 1 - scene.facility
        : scene.facility;
      return (await hire({...scene, facility}, roleOf(caller))).token;
    }
  }
}

async function backgroundWorkDone(world) {
  await importsDone(world);
  await jobsDone(world);
}

/** The answer, with all that the call wrote. */
export async function callAs(world, caller, example) {
  const token = await tokenOf(caller, example);
  await backgroundWorkDone(world);
  await takeWrites(world);
  const answer = await exchange(world.url, {...example.call, token});
  await backgroundWorkDone(world);
  const writes = (await takeWrites(world)).filter(
    write => !isBookkeeping(write),
  );
  return {...answer, text: String(answer.bytes), writes};
}

/** Also gives the marks of the example's family or facility that the caller read or wrote. */
export async function watchedCallAs(world, caller, example) {
  const marks = await (kindOf(caller) === 'member'
    ? marksOfFamily(world, await tokenOf('member', example))
    : marksOfFacility(world, example.scene.facilityId));
  const answer = await callAs(world, caller, example);
  // The record of a refused import or scan quotes what the caller brought.
  const written = answer.writes.filter(
    ({table, content}) =>
      table !== 'imports' && !content.includes('wrong_facility'),
  );
  const seen = answer.text + JSON.stringify(written);
  return {...answer, reached: marks.filter(mark => seen.includes(mark))};
}

function rewritten({scene, call}, from, to) {
  return {scene, call: JSON.parse(JSON.stringify(call).replaceAll(from, to))};
}

export function namingOtherFacility(example) {
  const {facility, facilityId} = example.scene;
  return rewritten(example, facilityId, idOf('facility', 1 - facility));
}

export const namingNoFacility = example =>
  rewritten(example, 'facilityId', 'ignored');
