import {replaceEqualDeep, useQuery} from '@tanstack/react-query';
import {useClock} from '../../store/clock';
import {keys} from '../query/keys';
import {useServices} from './services';

export function useNetwork() {
  const {network} = useServices();
  return useQuery({
    queryKey: keys.network,
    async queryFn() {
      const description = await network.describe();
      // A new array, even an equal one, would draw every screen again.
      useClock.setState(({zone}) => ({
        zone: replaceEqualDeep(zone, description.zone),
      }));
      return description;
    },
  });
}
