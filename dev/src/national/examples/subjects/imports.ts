import {databaseOn} from '@douz/server/database/database';
import {runImport} from '@douz/server/staff/imports/run-import';
import {csvOf, memberList} from '../../member-lists';
import {idOf} from '../../numbering';
import {bare, calledBy, type Examples, type Scene} from '../example';
import {insertRow} from '../rows';

const request = {
  kind: 'members',
  mode: 'apply',
  fileName: 'liste.csv',
} as const;

const fileOf = async (scene: Scene) =>
  csvOf(await memberList(scene, 5, [scene.facility]));

/** Runs here, which spares the start of a process. */
async function finishedImport(scene: Scene) {
  const {kind, mode, fileName} = request;
  const {facility, facilityId, today} = scene;
  const caller = {
    id: idOf('manager', facility),
    role: 'manager',
    facilityId,
  } as const;
  const id = await insertRow(scene, 'imports', {
    staff_id: caller.id,
    facility_id: facilityId,
    kind,
    mode,
    file_name: fileName,
    created_at: today,
    heard_at: today,
  });
  const job = {
    id,
    caller,
    bytes: await fileOf(scene),
    moment: scene.clock.read(),
  };
  await runImport(
    databaseOn(scene.pool),
    {...request, ...job, language: 'fr'},
    () => {},
  );
  return {params: {id}};
}

export const importExamples: Examples = calledBy('manager', {
  'GET /staff/imports/templates/{name}': () => ({
    params: {name: 'members.xlsx'},
  }),
  'GET /staff/imports/{id}': async scene => ({
    ...(await finishedImport(scene)),
    expects: 'applied',
  }),
  'GET /staff/imports/{id}/references': async scene => ({
    ...(await finishedImport(scene)),
    expects: 'REG-',
  }),
  'GET /staff/imports': bare,
  'POST /staff/imports': async scene => ({
    query: request,
    headers: {'content-type': 'application/octet-stream'},
    body: await fileOf(scene),
  }),
});
