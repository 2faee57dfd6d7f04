import {parsed} from '@douz/domain/client/answers';
import {
  auditExtractSchema,
  type AuditQuery,
} from '@douz/domain/contracts/audit';
import {managementPaths as paths} from '../routes/management';
import {http} from './http/client';

export const fetchAudit = (params: AuditQuery) =>
  parsed(auditExtractSchema, http.get(paths.audit, {params}));
