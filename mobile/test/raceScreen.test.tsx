import type { LiveFigures, RaceState, SetupProblem } from '@erg/core/monitor/raceState';
import { simulatePiece } from '@erg/core/monitor/simulator/simulatePiece';
import { judgePiece } from '@erg/core/race/judge';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as readings from '@/features/race/readings';
import { haptics } from '@/lib/haptics';
import type { RacePurpose } from '@/lib/storedRace';
import { keepPiece } from '@/services/races/library';
import * as runner from '@/services/races/runner';
import { runningRace } from '@/store/runningRace';
import { currentAccountId } from '@/store/session';
import { renderApp } from './support/renderApp';

const event = { machine: 'row', eventKind: 'distance', eventValue: 2000 } as const;
const practice: RacePurpose = { event, ladder: null, challengeId: null, raceBy: null };
const powerToWeight: RacePurpose = {
  ...practice,
  ladder: { ...event, id: 'ladder', gym: null, type: 'ptw', scoreUnit: 'wkg' },
};

const live: LiveFigures = {
  elapsedSec: 154.9,
  distanceM: 756.4,
  remaining: 1243.6,
  progress: 0.378,
  paceSec: 104.1,
  watts: 310,
  rate: 28,
  heartRate: null,
  avgWatts: 320,
  projected: 413.8,
};
const link = { status: 'good', droppedPct: 0 } as const;
const racing = { phase: 'racing', serial: '430000017', live, link, cannotPass: null } as const;

async function openRace(purpose = practice) {
  await renderApp({ persona: 'athlete', path: '/race' });
  await screen.findByText('No race is running');
  const race = { resultId: 'piece', accountId: currentAccountId() ?? '', purpose };
  const show = (state: RaceState) =>
    act(() => runningRace.setState({ race: { ...race, isSimulated: false, state } }));
  return { race, show };
}

const expectGauge = (label: string, text: string) =>
  expect(within(screen.getByTestId(label)).getByText(text)).toBeOnTheScreen();

afterEach(async () => {
  await act(() => runningRace.setState({ race: null }));
  jest.restoreAllMocks();
});

test('Ready shows only when the session says so, and not while its link is lost', async () => {
  const { show } = await openRace();
  await show({ phase: 'programming', attempt: 2 });
  expect(screen.getByText('Attempt 2')).toBeOnTheScreen();
  expect(screen.queryByText('Ready')).toBeNull();
  await show({ ...racing, phase: 'ready' });
  expect(screen.getByText('Ready')).toBeOnTheScreen();
  await show({ ...racing, phase: 'ready', link: { status: 'lost', secondsLeft: 7 } });
  expect(screen.queryByText('Ready')).toBeNull();
  expect(screen.getByRole('timer')).toHaveTextContent('7');
});

test('every failed setup says what happened, and can be tried again', async () => {
  const retry = jest.spyOn(runner, 'retryRace').mockImplementation();
  const { show } = await openRace();
  const problems: [SetupProblem, string][] = [
    [{ cause: 'silent' }, 'The monitor sends nothing'],
    [{ cause: 'noReply' }, 'The monitor did not answer'],
    [{ cause: 'rejected' }, 'The monitor refused the workout'],
    [{ cause: 'notConfirmed' }, 'The monitor did not load the workout'],
    [{ cause: 'alreadyMoving' }, 'The flywheel is still turning'],
    [{ cause: 'transport', failure: 'bluetoothOff' }, 'Bluetooth is not available'],
  ];
  for (const [problem, title] of problems) {
    await show({ phase: 'failed', problem });
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalledTimes(1);
});

test('a frame changes the figures and renders nothing around them', async () => {
  const { show } = await openRace();
  await show(racing);
  expectGauge('Metres to go', '1244');
  expectGauge('Time', '2:34');
  expectGauge('Projected time', '6:54');

  const panelRenders = jest.spyOn(readings, 'readingsOf');
  await show({ ...racing, live: { ...live, remaining: 0.4, paceSec: null } });
  expectGauge('Metres to go', '1');
  expectGauge('Pace /500 m', '–');
  expect(panelRenders).not.toHaveBeenCalled();

  fireEvent.press(screen.getByTestId('Pace /500 m'));
  expectGauge('Watts', '310');
  expect(panelRenders).toHaveBeenCalled();
});

test('the heart rate keeps its place when the belt drops out', async () => {
  const { show } = await openRace();
  await show(racing);
  expect(screen.queryByTestId('Heart rate')).toBeNull();
  await show({ ...racing, live: { ...live, heartRate: 172 } });
  expectGauge('Heart rate', '172');
  await show(racing);
  expectGauge('Heart rate', '–');
});

test('a Power-to-Weight piece shows the W/kg of its average, and never the weight', async () => {
  const { show } = await openRace(powerToWeight);
  await show(racing);
  await screen.findByTestId('Your W/kg');
  expectGauge('Your W/kg', '4.00');
  expect(screen.queryByText(/80/)).toBeNull();
});

test('a piece is ended only after a confirmation', async () => {
  const leave = jest.spyOn(runner, 'leaveRace').mockImplementation();
  const { show } = await openRace();
  await show(racing);
  fireEvent.press(screen.getByRole('button', { name: 'Leave the race' }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));
  expect(leave).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Leave the race' }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'End race' })));
  expect(leave).toHaveBeenCalledTimes(1);
});

test('the finish is felt once, and leads to Race diagnostics', async () => {
  const felt = jest.spyOn(haptics, 'pieceEnded');
  const { race, show } = await openRace();
  await show(racing);
  expect(felt).not.toHaveBeenCalled();
  await show({ ...racing, phase: 'finishing' });
  expect(felt).toHaveBeenCalledTimes(1);

  const piece = simulatePiece(event, { seed: 1, elapsedSec: 412.1 });
  await act(() => keepPiece({ ...race, version: 1, id: race.resultId, connectedAtMs: 0 }, piece));
  await show({ phase: 'ended', piece, verdict: judgePiece(piece, event) });
  expect(await screen.findByText('Passed checks')).toBeOnTheScreen();
  expect(felt).toHaveBeenCalledTimes(1);
});

test('Practice leads to Connect monitor with the chosen event', async () => {
  await renderApp({ persona: 'athlete', path: '/practice' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Bike' }));
  fireEvent.press(screen.getByRole('button', { name: 'Connect monitor' }));
  expect(await screen.findByText('Bike 4000 m')).toBeOnTheScreen();
});
