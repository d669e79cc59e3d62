import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { CrashBoundary } from '@/components/shared/CrashBoundary';
import type { crashReports } from '@/lib/crashReports';

const mockLibrary = {
  uncaught: jest.fn(),
  getCrashlytics: jest.fn(() => ErrorUtils.setGlobalHandler(mockLibrary.uncaught)),
  setUserId: jest.fn(),
  recordError: jest.fn(),
};

jest.mock('@react-native-firebase/crashlytics', () => mockLibrary);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const everythingIn = (error: Error) => `${error.message} ${error.stack}`;

function Broken(): never {
  throw new RangeError('78.4 kg');
}

test('a build without the Firebase files never touches the library', () => {
  let fresh: typeof crashReports | undefined;
  jest.isolateModules(() => (fresh = require('@/lib/crashReports').crashReports));
  fresh?.identify('user-1');
  expect(fresh).toBeDefined();
  expect(mockLibrary.getCrashlytics).not.toHaveBeenCalled();
});

test('a crash offers a restart, and is reported without its message', async () => {
  Object.assign(Constants.expoConfig?.extra ?? {}, { hasFirebase: true });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(
    <CrashBoundary>
      <Broken />
    </CrashBoundary>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());

  await waitFor(() => expect(mockLibrary.recordError).toHaveBeenCalled());
  const caught = everythingIn(mockLibrary.recordError.mock.calls[0][1]);
  expect(caught).toMatch(/RangeError[^]*Broken/);
  expect(caught).not.toContain('78.4');

  ErrorUtils.getGlobalHandler()(new TypeError('Alex Morgan\n    at 78.4 kg'), true);
  const [uncaught, isFatal] = mockLibrary.uncaught.mock.calls[0];
  expect(isFatal).toBe(true);
  expect(everythingIn(uncaught)).not.toMatch(/Alex|78\.4/);
});
