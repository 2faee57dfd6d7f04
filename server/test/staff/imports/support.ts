import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {stringify} from 'csv-stringify/sync';
import {unzipSync, zipSync} from 'fflate';
import {expect} from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {imports} from '../../../src/staff/imports/imports.tables';
import {runImport} from '../../../src/staff/imports/run-import';
import {NetworkClock} from '../../../src/time/network-clock';
import {addStaff} from '../../support/callers';
import {ok} from '../../support/client';

export const sample = name =>
  readFileSync(new URL(`samples/${name}.csv`, import.meta.url), 'utf8');

export const rowsOf = name => parse(sample(name));

export const csvOf = (rows, options = {}) => stringify(rows, options);

export const headerOf = name => csvOf(rowsOf(name).slice(0, 1));

export const workbookOf = sheets =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({sheet, data})),
  ).toBuffer();

export const sampleWorkbook = (sheets = {}) =>
  workbookOf({
    Centres: rowsOf('facilities'),
    Formules: rowsOf('plans'),
    Créneaux: rowsOf('slots'),
    ...sheets,
  });

/** The sample members, with the XML of their sheet rewritten. */
export async function workbookWithSheet(rewrite) {
  const parts = unzipSync(await workbookOf({Feuil1: rowsOf('members')}));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({...parts, [path]: rewrite(parts[path])}, {level: 1});
}

/** Runs an import in this process, which spares each test the start of another. */
export async function importAs(world, caller, kind, file, mode = 'apply') {
  const moment = world.server.get(NetworkClock).read();
  const request = {kind, mode, fileName: 'list'};
  const [{id}] = await world.db
    .insert(imports)
    .values({
      ...request,
      staffId: caller.id,
      facilityId: caller.facilityId,
      createdAt: moment.now,
      heardAt: moment.now,
    })
    .returning();
  const bytes = Buffer.from(await file);
  const job = {...request, id, bytes, caller, language: 'en', moment};
  await runImport(world.db, job, () => {});
  return ok(caller.get(`/staff/imports/${id}`));
}

/** An administrator's imports, on a network with nothing in it. */
export async function emptyOffice(world) {
  const tables = `imports visits gates subscriptions orders
    beneficiaries staff slots plans facilities activities`.split(/\s+/);
  await world.query('truncate audit_entries');
  await world.query(tables.map(table => `delete from ${table};`).join(''));
  const admin = await addStaff(world, 'admin');
  const importer = kind => (file, mode?) =>
    importAs(world, admin, kind, file, mode);
  return {
    admin,
    catalogue: importer('catalogue'),
    members: importer('members'),
  };
}

export async function stockedOffice(world) {
  const office = await emptyOffice(world);
  expect(problemsOf(await office.catalogue(sampleWorkbook()))).toEqual([]);
  return office;
}

export const problemsOf = ({report}) =>
  report.problems.map(({row, column, code}) =>
    [row, column, code].filter(Boolean).join(' '),
  );

export const talliesOf = ({report}) =>
  Object.fromEntries(
    report.tallies.map(({subject, added, changed, unchanged}) => [
      subject,
      [added, changed, unchanged],
    ]),
  );

/** The whole catalogue without its ids, to compare the outcome of two files. */
export async function storedCatalogue(world) {
  return {
    facilities: await world.query(`
      select names, city_names, address, phone, lat, lng, opening_hours
      from facilities order by lat`),
    plans: await world.query(`
      select p.names, a.names as activity, icon, duration_months, slots_per_week, price_bands
      from plans p join activities a on a.id = activity_id order by duration_months`),
    slots: await world.query(`
      select weekday, start_time, end_time, capacity,
        (select count(*)::int from plan_slots where slot_id = id) as plans
      from slots order by weekday`),
  };
}

export function storedMembers(world) {
  return world.query(`
    select full_name, birth_date::text, phone, start_date::text, end_date::text, price,
      array(select weekday || ' ' || start_time from slots where id = any(slot_ids) order by 1) as slots
    from subscriptions join beneficiaries b on b.id = on_site_person_id
    order by birth_date desc, start_date`);
}

export async function offerOf(world, name = 'Piscine Saïss') {
  const facilities = await ok(world.anyone.get('/facilities'));
  const {id} = facilities.find(facility => facility.name === name);
  return ok(world.anyone.get(`/facilities/${id}`));
}
