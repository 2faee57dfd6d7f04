import type {AuditQuery} from '@douz/domain/contracts/audit';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {fetchAudit} from '../../services/audit';

export function useAudit(query: AuditQuery) {
  return useQuery({
    queryKey: ['audit', query],
    queryFn: () => fetchAudit(query),
    placeholderData: keepPreviousData,
  });
}
