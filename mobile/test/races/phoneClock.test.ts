import { phoneClock } from '@/services/races/phoneClock';
import { setAppState } from '../support/appState';
import { freezeTime } from '../support/fakeTime';

beforeEach(freezeTime);
afterEach(() => jest.useRealTimers());

test.each([
  { where: 'background', wallMs: 60_000, countedMs: 61_000 },
  { where: 'background', wallMs: -60_000, countedMs: 1000 },
  { where: 'active', wallMs: 60_000, countedMs: 1000 },
] as const)(
  '$where, a second in which the wall clock gains $wallMs ms counts as $countedMs ms',
  ({ where, wallMs, countedMs }) => {
    setAppState(where);
    const clock = phoneClock();
    const start = clock.now();
    jest.advanceTimersByTime(1000);
    jest.setSystemTime(Date.now() + wallMs);
    setAppState('active');
    expect(clock.now() - start).toBe(countedMs);
  },
);
