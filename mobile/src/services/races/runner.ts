import type { RaceState } from '@erg/core/monitor/raceState';
import { startRaceSession } from '@erg/core/monitor/session';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { BegunRace, RacePurpose } from '@/lib/storedRace';
import { isOver, runningRace } from '@/store/runningRace';
import { useSession } from '@/store/session';
import { disk } from './disk';
import { writeRecord } from './files';
import { keepPiece } from './library';
import { reach, type MonitorChoice } from './monitorChoice';
import { withRaceLock } from './raceLock';
import { chunkWriter } from './chunkWriter';

let latest: { race: BegunRace; choice: MonitorChoice; leave: () => void } | null = null;

/** Follows the app in and out of the foreground, and keeps the screen on while it is in. */
function attend(id: string, setForeground: (isForeground: boolean) => void) {
  // A browser may refuse, and drops the hold whenever the tab is hidden.
  const keepAwake = () => void Promise.allSettled([activateKeepAwakeAsync(id)]);
  keepAwake();
  const changes = AppState.addEventListener('change', (state) => {
    if (state === 'active') keepAwake();
    setForeground(state === 'active');
  });
  return () => {
    changes.remove();
    void Promise.allSettled([deactivateKeepAwake(id)]);
  };
}

function run(race: BegunRace, choice: MonitorChoice) {
  const { id, accountId, purpose } = race;
  const running = { resultId: id, accountId, purpose, isSimulated: 'simulation' in choice };
  const chunks = chunkWriter(race);
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  void withRaceLock(id, () => released);

  function onState(state: RaceState) {
    // Above all at the finish, which must be on the disk before the wait for the summary.
    if (state.phase !== runningRace.getState().race?.state.phase) chunks.flush();
    if (isOver(state)) {
      stopAttending();
      if (state.phase === 'ended') keepPiece(race, state.piece);
      void disk.settled().then(release);
    }
    runningRace.setState({ race: { ...running, state } });
  }

  writeRecord(race);
  runningRace.setState({ race: { ...running, state: { phase: 'connecting' } } });
  const stopAttending = attend(id, (isForeground) => {
    chunks.flush();
    session.setForeground(isForeground);
  });
  const session = startRaceSession({
    ...reach(choice, purpose.event),
    event: purpose.event,
    onRecord: chunks.add,
    onState,
  });
  latest = { race, choice, leave: () => void session.leave() };
}

/** Ends the running race. A piece that has started is kept, as incomplete. */
export const leaveRace = () => latest?.leave();

/** Starts a race that no screen owns: it goes on, and is stored, even after a sign-out. */
export function startRace(wanted: RacePurpose, choice: MonitorChoice) {
  const session = useSession.getState();
  if (session.status !== 'signedIn') return;
  leaveRace();
  const isPractice = 'simulation' in choice && !session.isDemo;
  const practice = { event: wanted.event, ladder: null, challengeId: null, raceBy: null };
  run(
    {
      version: 1,
      id: randomUUID(),
      accountId: session.accountId,
      purpose: isPractice ? practice : wanted,
      connectedAtMs: Date.now(),
    },
    choice,
  );
}

export function retryRace() {
  if (latest) startRace(latest.race.purpose, latest.choice);
}
