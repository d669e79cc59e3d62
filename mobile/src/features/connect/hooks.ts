import type { Availability, FoundMonitor, TransportFailure } from '@erg/core/monitor/transport';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/lib/haptics';
import type { RacePurpose } from '@/lib/storedRace';
import { useNavigator } from '@/lib/useNavigator';
import { bluetooth } from '@/services/bluetooth/transport';
import type { MonitorChoice } from '@/services/races/monitorChoice';
import { makeRoomFor } from '@/services/races/room';
import { startRace } from '@/services/races/runner';
import { askFirst } from '@/store/question';
import { withSighting } from './monitorList';

const LAST_MONITOR_KEY = 'lastMonitor.v1';

export const useLastMonitorId = () =>
  useQuery({ queryKey: [LAST_MONITOR_KEY], queryFn: () => AsyncStorage.getItem(LAST_MONITOR_KEY) })
    .data ?? null;

const problemIn = (availability: Availability) =>
  availability === 'ready' || availability === 'unknown' ? null : availability;

/** Scans while the screen shows, and afresh whenever Bluetooth becomes usable. */
export function useScan() {
  const [monitors, setMonitors] = useState<FoundMonitor[]>([]);
  const [problem, setProblem] = useState<TransportFailure | null>(null);
  useFocusEffect(
    useCallback(() => {
      let stopScan: (() => void) | undefined;
      const stopWatching = bluetooth.watchAvailability((availability) => {
        stopScan?.();
        setMonitors([]);
        setProblem(problemIn(availability));
        if (availability !== 'ready') return;
        stopScan = bluetooth.scan(
          (found) => setMonitors((known) => withSighting(known, found)),
          (error) => setProblem(error.failure),
        );
      });
      return () => {
        stopWatching();
        stopScan?.();
      };
    }, []),
  );
  return { monitors, problem };
}

/** Opens the browser's own list. Closing it is no problem, but may mean that it was empty. */
export function useChooser(onPick: (monitor: FoundMonitor) => void) {
  const [problem, setProblem] = useState<TransportFailure | null>(null);
  useFocusEffect(
    useCallback(() => bluetooth.watchAvailability((state) => setProblem(problemIn(state))), []),
  );
  function open() {
    setProblem(null);
    bluetooth.scan(onPick, (error) => setProblem(error.failure));
  }
  return { problem, open };
}

/** Makes room for the recording, and gives the function that starts the race. */
export function usePairing(purpose: RacePurpose) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { event } = purpose;
  const room = useQuery({
    queryKey: ['room', event],
    queryFn: () => makeRoomFor(event).catch(() => false),
  });

  async function pair(choice: MonitorChoice) {
    const hasRoom = room.data ?? (await room.refetch({ cancelRefetch: false })).data;
    const warning = t('connect.storageFull', { returnObjects: true });
    if (!hasRoom && !(await askFirst(warning))) return;
    // A second tap must not start a second race.
    if (!navigator.isFocused()) return;
    haptics.confirmed();
    startRace(purpose, choice);
    navigator.replace('Race');
    if ('found' in choice) {
      await Promise.allSettled([AsyncStorage.setItem(LAST_MONITOR_KEY, choice.found.id)]);
    }
  }

  return { isStorageFull: room.data === false, pair: (choice: MonitorChoice) => void pair(choice) };
}
