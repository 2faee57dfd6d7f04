import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';
import {useDevice} from '../../device/DeviceProvider';
import type {LocationOutcome} from '../../device/prompts';
import {keys} from '../query/keys';

/** The phone's position. It stays in memory: it is never saved or sent. */
export function usePosition() {
  const {location, links} = useDevice();
  const navigation = useNavigation();
  const client = useQueryClient();
  const isInSettings = useRef(false);

  // After a refusal, only the member's own action brings the question back.
  const mayAskAgain = useCallback(
    () =>
      isInSettings.current ||
      client.getQueryData<LocationOutcome>(keys.position)?.status !== 'denied',
    [client],
  );

  const {data: outcome, refetch} = useQuery({
    queryKey: keys.position,
    queryFn() {
      isInSettings.current = false;
      return location.locate();
    },
    gcTime: Infinity,
    refetchOnMount: false,
    refetchOnReconnect: false,
    // After "Allow once", iOS asks again: that must not be over a card at the gate.
    refetchOnWindowFocus: () => navigation.isFocused() && mayAskAgain(),
  });

  useFocusEffect(
    useCallback(() => {
      if (mayAskAgain()) {
        void refetch({cancelRefetch: false});
      }
    }, [mayAskAgain, refetch]),
  );

  return {
    outcome,
    locate: () => refetch(),
    openSettings() {
      isInSettings.current = true;
      links.openSettings();
    },
  };
}

export type Position = ReturnType<typeof usePosition>;
