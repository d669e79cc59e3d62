import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { photographScale } from '@/features/weighIn/camera';
import type { Schemas } from '@/types/api';
import { cutOff, interceptApi, readAs, renderApp } from './support/renderApp';

jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const PHOTO = 'cGhvdG8gb2YgYSBzY2FsZQ==';
const askCamera: jest.Mock = jest.mocked(requestCameraPermissionsAsync);
const launchCamera: jest.Mock = jest.mocked(launchCameraAsync);
const manipulate: jest.Mock = jest.mocked(ImageManipulator.manipulate);
const resize = jest.fn();
const saveAsync = jest.fn();
let written: File[] = [];

/** Writes where the real module does. */
function writePhoto(folder: 'ImagePicker' | 'ImageManipulator') {
  const file = new File(new Directory(Paths.cache, folder), 'photo.jpg');
  file.create({ intermediates: true });
  expect(file.exists).toBe(true);
  written.push(file);
  return file.uri;
}

const filesLeft = () => written.map((file) => file.exists);
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  written = [];
  resize.mockClear();
  askCamera.mockResolvedValue({ granted: true });
  launchCamera.mockReset().mockImplementation(async () => ({
    assets: [{ uri: writePhoto('ImagePicker'), width: 3000, height: 4000 }],
  }));
  saveAsync.mockImplementation(async () => ({
    uri: writePhoto('ImageManipulator'),
    base64: PHOTO,
  }));
  manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
});

describe('temporary photo files', () => {
  test('are removed once the photo is resized and in memory', async () => {
    expect(await photographScale()).toEqual({ outcome: 'taken', base64: PHOTO });
    expect(resize).toHaveBeenCalledWith({ height: 1600 });
    expect(filesLeft()).toEqual([false, false]);
  });

  test('are removed when resizing fails halfway', async () => {
    saveAsync.mockImplementation(async () => {
      writePhoto('ImageManipulator');
      throw new Error('No space left on device');
    });
    expect(await photographScale()).toEqual({ outcome: 'failed' });
    expect(filesLeft()).toEqual([false, false]);
  });

  test('are removed when the camera is closed', async () => {
    launchCamera.mockImplementation(async () => {
      writePhoto('ImagePicker');
      return { canceled: true, assets: null };
    });
    expect(await photographScale()).toEqual({ outcome: 'cancelled' });
    expect(filesLeft()).toEqual([false]);
  });

  test('of a killed app are removed at the next launch', async () => {
    writePhoto('ImagePicker');
    writePhoto('ImageManipulator');
    await renderApp({ persona: 'newcomer', path: '/gyms' });
    await screen.findByText('You are not in a gym');
    expect(filesLeft()).toEqual([false, false]);
  });
});

test('a denied camera is explained, with a link to the settings', async () => {
  askCamera.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ persona: 'newcomer', path: '/weigh-in' });
  await press('Take photo');
  expect(await screen.findByText('The camera is not allowed')).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(launchCamera).not.toHaveBeenCalled();
});

test('storage refused on an old Android counts as a denied camera', async () => {
  launchCamera.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await photographScale()).toEqual({ outcome: 'denied' });
});

test('a failed upload keeps the form, and puts none of it in storage', async () => {
  const uploads: unknown[] = [];
  interceptApi(/^POST \/api\/weigh-ins$/, async (request) => {
    uploads.push(await request.json());
    return cutOff(request);
  });
  await renderApp({ persona: 'athlete', path: '/weigh-in' });
  expect(await screen.findByText(/^Counts on every ladder until/)).toBeOnTheScreen();
  await press('Take photo');
  await screen.findByRole('button', { name: 'Retake photo' });
  fireEvent.changeText(screen.getByLabelText('Weight on the display'), '81,7');
  await press('Send for review');

  expect(await screen.findByText(/^The server did not confirm it/)).toBeOnTheScreen();
  expect(uploads).toMatchObject([{ gymId: null, weightKg: 81.7, photoBase64: PHOTO }]);
  expect(screen.getByDisplayValue('81,7')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of the scale')).toBeOnTheScreen();

  const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await stored()).toContain('weighInScopes'));
  expect(await stored()).not.toMatch(new RegExp(`weightKg|81[.,]7|${PHOTO}`));
});

test('Weigh-in offers a retry when it cannot load', async () => {
  interceptApi(/^GET \/api\/weigh-ins$/, cutOff);
  await renderApp({ persona: 'athlete', path: '/weigh-in' });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('None yet')).toBeNull();
});

test('the owner sees why a weigh-in was rejected, and its photo on request', async () => {
  const { weighIns } = await readAs('athlete', '/api/weigh-ins');
  const rejected = weighIns.at(-1);
  await renderApp({ persona: 'athlete', path: `/weigh-in/${rejected.id}` });
  expect(await screen.findByText(rejected.reason)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Photo of the scale')).toBeNull();
  await press('Show photo');
  expect(await screen.findByLabelText('Photo of the scale')).toBeOnTheScreen();
});

test.each([
  { hoursLeft: 48, waitsAt: null, title: 'Your verified weight runs out soon' },
  { hoursLeft: -1, waitsAt: 'platform', title: 'Your weigh-in is waiting for review' },
  // A gym's decision will not count on a public ladder.
  { hoursLeft: -1, waitsAt: 'gym', title: 'You have no verified weight' },
])('a public Power-to-Weight ladder says "$title"', async ({ hoursLeft, waitsAt, title }) => {
  const { ladders } = await readAs('athlete', '/api/ladders');
  const { id } = ladders.find(
    ({ type, gym, myEntry }: Schemas['Ladder']) => type === 'ptw' && !gym && myEntry,
  );
  const { scopes } = await readAs('athlete', '/api/weigh-ins/scopes');
  const changed = scopes.map((scope: Schemas['WeighInScope']) => ({
    ...scope,
    validUntil: addHours(Date.now(), hoursLeft).toISOString(),
    isWaiting: waitsAt === (scope.gym ? 'gym' : 'platform'),
  }));
  interceptApi(/\/scopes$/, () => Response.json({ scopes: changed }));
  await renderApp({ persona: 'athlete', path: `/standings/${id}` });
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
