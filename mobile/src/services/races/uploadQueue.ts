import { focusManager, onlineManager } from '@tanstack/react-query';
import { i18n } from '@/lib/i18n';
import { eventTitle } from '@/lib/labels';
import type { StoredRace } from '@/lib/storedRace';
import { toast } from '@/lib/toast';
import { currentAccountId } from '@/store/session';
import { storedRaces } from '@/store/storedRaces';
import { useUploads } from '@/store/uploads';
import { isRefusal, reasonOf } from '../api/problem';
import { refreshReads } from '../queries/queryClient';
import { readPiece } from './files';
import { discardRace, loadRaces, updateRace } from './library';
import { sendRace } from './upload';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 120_000;

let rounds: Promise<void> | null = null;
let isRoundWanted = false;
let failedRounds = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Those of whoever is signed in, in the order they were raced. */
const pendingIn = (races: StoredRace[]) =>
  races
    .filter(
      ({ accountId, upload }) => accountId === currentAccountId() && upload.status === 'pending',
    )
    .reverse();

/** Throws when the race is worth sending again. */
async function upload(race: StoredRace) {
  const { ladder, event } = race.purpose;
  const piece = await readPiece(race);
  // Nothing is left of a race that another tab has discarded.
  if (!ladder || piece.samples.length === 0) return discardRace(race);
  const title = eventTitle(event);
  try {
    const answer = await sendRace(race, ladder.id, piece);
    updateRace(race.id, { upload: { status: 'uploaded', answer } });
    if (answer.status === 'valid') toast.done(i18n.t('connect.upload.done', { title }));
    else toast.news(i18n.t('connect.upload.notCounted', { title }));
    void refreshReads();
  } catch (error) {
    if (!isRefusal(error)) throw error;
    updateRace(race.id, { upload: { status: 'refused', reason: error.message } });
    toast.failed(i18n.t('connect.upload.refused', { title, reason: error.message }));
  }
}

/** Tries each pending race once, and gives the last failure's reason. */
async function sendPending() {
  // What is only in memory must go even when the disk cannot be read.
  const [loaded] = await Promise.allSettled([loadRaces()]);
  let problem = loaded.status === 'rejected' ? reasonOf(loaded.reason) : null;
  // The first valid piece is final, so none overtakes another of the same challenge or time trial.
  const heldUp = new Set<string | undefined>();
  for (const race of pendingIn(storedRaces.getState().races)) {
    const contest = race.purpose.challengeId ?? race.purpose.ladder?.id;
    const isStillPending = pendingIn(storedRaces.getState().races).some(({ id }) => id === race.id);
    if (heldUp.has(contest) || !isStillPending) continue;
    useUploads.setState({ isSending: true });
    try {
      await upload(race);
    } catch (error) {
      heldUp.add(contest);
      problem = reasonOf(error);
    }
  }
  return problem;
}

async function runRounds() {
  while (isRoundWanted) {
    isRoundWanted = false;
    clearTimeout(retryTimer);
    const problem = await sendPending();
    useUploads.setState({ isSending: false, problem });
    failedRounds = problem === null ? 0 : failedRounds + 1;
  }
  rounds = null;
  if (failedRounds === 0 || currentAccountId() === null) return;
  const delayMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failedRounds - 1));
  retryTimer = setTimeout(() => void uploadNow(), delayMs);
}

/** Sends what is pending, one race at a time. It never rejects. */
export function uploadNow() {
  isRoundWanted = true;
  rounds ??= Promise.resolve().then(runRounds);
  return rounds;
}

/** For a refusal whose cause has been put right, such as a server behind a wrongly set proxy. */
export const sendAgain = (id: string) => updateRace(id, { upload: { status: 'pending' } });

/** Uploads now, after each race, on reconnecting and on return to the foreground, until stopped. */
export function keepUploading() {
  const onSignal = (isGood: boolean) => {
    if (!isGood) return;
    failedRounds = 0;
    void uploadNow();
  };
  const stops = [
    onlineManager.subscribe(onSignal),
    focusManager.subscribe(onSignal),
    storedRaces.subscribe(({ races }, before) => {
      const known = pendingIn(before.races).map(({ id }) => id);
      onSignal(pendingIn(races).some(({ id }) => !known.includes(id)));
    }),
  ];
  onSignal(true);
  return () => {
    for (const stop of stops) stop();
    clearTimeout(retryTimer);
    useUploads.setState({ problem: null });
  };
}
