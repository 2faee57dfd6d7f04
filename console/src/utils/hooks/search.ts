import {
  memberSearchSchema,
  type MemberSearch,
} from '@douz/domain/contracts/members';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useWorkplace} from './workplaces';

const TYPING_PAUSE = 200;

/** Searches the facility's people whenever typing pauses. Undefined with too little typed. */
export function usePeopleSearch<Matches extends object>(
  name: string,
  find: (search: MemberSearch) => Promise<Matches>,
  typed: string,
) {
  const [text, setText] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setText(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const facilityId = useWorkplace()?.id;
  const {data: search} = memberSearchSchema.safeParse({text, facilityId});
  const query = useQuery({
    queryKey: [name, 'search', search],
    queryFn: search ? () => find(search) : skipToken,
    placeholderData: keepPreviousData,
  });
  return search && query;
}
