import {parsed} from '@douz/domain/client/answers';
import {
  attendeeSchema,
  entrantMatchesSchema,
  gateSchema,
  gateVerdictSchema,
  keyedGateSchema,
  rosterSchema,
  type ManualEntry,
  type NewGate,
  type StaffScan,
} from '@douz/domain/contracts/gate';
import type {MemberSearch} from '@douz/domain/contracts/members';
import type {Scope} from '@douz/domain/contracts/money';
import {SECOND} from '@douz/domain/rules/time';
import {deskPaths as paths} from '../routes/desk';
import {http} from './http/client';

// A queue cannot wait as long as a report can.
const impatient = {timeout: 5 * SECOND};

export const judgeEntry = (attempt: StaffScan | ManualEntry) =>
  parsed(
    gateVerdictSchema,
    http.post(
      'token' in attempt ? paths.scans : paths.entries,
      attempt,
      impatient,
    ),
  );

export const isServerUp = () =>
  http.get(paths.health, impatient).then(
    () => true,
    () => false,
  );

export const searchEntrants = (search: MemberSearch) =>
  parsed(entrantMatchesSchema, http.post(paths.entrantLookup, search));

export const fetchRoster = (params: Scope) =>
  parsed(rosterSchema, http.get(paths.roster, {params}));

export const fetchAttendees = (sessionId: string, params: Scope) =>
  parsed(
    attendeeSchema.array(),
    http.get(paths.attendees(sessionId), {params}),
  );

export const fetchGates = (params: Scope) =>
  parsed(gateSchema.array(), http.get(paths.gates, {params}));

export const addGate = (gate: NewGate) =>
  parsed(keyedGateSchema, http.post(paths.gates, gate));

export const revokeGate = (id: string) => http.post(paths.gateRevocation(id));
