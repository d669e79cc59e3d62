import { pieceOfRecording } from '@erg/core/monitor/recorder';
import version1 from '../fixtures/storedRaces.v1.json';
import { passSeconds } from '../support/fakeTime';
import { Phone } from './phone';

// The fixture is a phone's storage as that release left it. Never regenerate it: add the next.
test('races stored in version 1 open, and those that were waiting upload', async () => {
  const phone = new Phone();
  for (const [key, value] of Object.entries(version1)) phone.disk.set(key, value);
  const app = await phone.launch();
  await passSeconds(1);

  expect(app.races()).toMatchObject([
    { purpose: { challengeId: 'killed' }, ending: 'interrupted', upload: { status: 'uploaded' } },
    { purpose: { challengeId: 'pending' }, ending: 'finished', upload: { status: 'uploaded' } },
    { upload: { status: 'refused', reason: 'There is no such challenge.' } },
    { upload: { status: 'practice' } },
    { isUnseen: false, upload: { status: 'uploaded', answer: { isScored: true } } },
  ]);
  expect([...phone.results.values()]).toMatchObject([
    { status: 'valid', distanceM: 100 },
    { status: 'invalid' },
  ]);
  for (const race of app.races()) {
    const { samples } = await app.readPiece(race);
    expect(samples).toHaveLength(race.verdict.sampleCount);
    expect(pieceOfRecording(await app.readRecording(race)).samples).toEqual(samples);
  }
});
