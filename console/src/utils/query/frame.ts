// What the frame loads before it shows a page, so that no page waits for it.
import {MINUTE} from '@douz/domain/rules/time';
import {queryOptions} from '@tanstack/react-query';
import {fetchNetwork, fetchWorkplaces} from '../../services/network';
import {fetchMe} from '../../services/session';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: fetchMe,
  staleTime: MINUTE,
});

export const workplacesQuery = queryOptions({
  queryKey: ['workplaces'],
  queryFn: fetchWorkplaces,
  staleTime: MINUTE,
});

export const networkQuery = queryOptions({
  queryKey: ['network'],
  queryFn: fetchNetwork,
  staleTime: 'static',
});
