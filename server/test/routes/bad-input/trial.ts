import {exchange} from '@douz/dev/national/calls';
import {failures} from '@douz/domain/failures/refusal';
import {expect} from 'vitest';
import {expectBooksToBalance} from '../../support/books';
import {jobsDone} from '../../support/inbox';
import {importsDone, validCall} from '../network';
import {departuresFrom} from '../openapi';
import {isBookkeeping, takeWrites} from '../writes';

/** Codes and links are drawn as they are mailed, a moment after the call that asked. */
const isByJob = ({table, operation}) =>
  table === 'staff_password_links' ||
  (table === 'challenges' && operation === 'UPDATE');

function faultsIn(operation, answer, writes) {
  const {status, bytes} = answer;
  const faults = departuresFrom(operation, answer);
  if (status >= 500) {
    return [`answered ${status}`];
  }
  if (status < 400 || faults.length > 0) {
    return faults;
  }
  const {code} = JSON.parse(bytes);
  if (failures[code]?.[0] !== status) {
    return [`answered ${status} with the code ${code}`];
  }
  const changed =
    status === 400 ? writes.filter(write => !isBookkeeping(write)) : [];
  return changed.map(({table}) => `was refused, yet changed ${table}`);
}

/** Sends each mutation of the route's valid call. A hang ends as the test's timeout. */
export async function tryMutations(world, route, mutationsFrom) {
  const operation = world.operations[route];
  const freshCall = async () => {
    await importsDone(world);
    // An accepted closure can run for centuries, and would then refuse all that follow.
    await world.query('delete from closures');
    const {call} = await validCall(world, route);
    await takeWrites(world);
    return call;
  };
  const trial = {faults: [], answers: []};
  let call = await freshCall();
  for (const {name, spoil} of mutationsFrom(route, operation, call)) {
    const answer = await exchange(world.url, spoil(call));
    const writes = (await takeWrites(world)).filter(write => !isByJob(write));
    trial.answers.push(answer);
    trial.faults.push(
      ...faultsIn(operation, answer, writes).map(fault => `${name} ${fault}`),
    );
    if (writes.length > 0) {
      call = await freshCall();
    }
  }
  return {...trial, unspoiled: call};
}

export async function expectNoHarm(world) {
  await jobsDone(world);
  expect(
    await world.query(
      'select task_identifier, last_error from graphile_worker.jobs',
    ),
  ).toEqual([]);
  expect(
    await world.query(
      "select file_name from imports where status = 'interrupted'",
    ),
  ).toEqual([]);
  expect({}.polluted).toBeUndefined();
  await expectBooksToBalance(world);
}
