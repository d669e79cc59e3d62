import { passSeconds } from '../support/fakeTime';
import { event, Phone, RACE_SECONDS, type Fault } from './phone';

/** From Connect monitor to the server's answer, with one fault, and then a fresh launch. */
async function raceWith(fault: Fault | null, faultyStep: number) {
  const phone = new Phone();
  const app = await phone.launch();
  const firstStep = phone.steps.length;
  phone.faultAt = (_, index) => (index === firstStep + faultyStep ? fault : null);
  let phaseAtKill: string | undefined;
  phone.onKill = () => (phaseAtKill = app.runningRace.getState().race?.state.phase);

  void Promise.allSettled([app.makeRoomFor(event)]);
  await passSeconds(0.1);
  const id = app.start();
  await passSeconds(RACE_SECONDS + 10);
  const steps = phone.steps.slice(firstStep);

  phone.faultAt = () => null;
  const next = await phone.launch();
  await passSeconds(1);
  return { phone, id, steps, phaseAtKill, races: next.races() };
}

async function everyStep() {
  const { steps } = await raceWith(null, 0);
  expect(new Set(steps.map((step) => step.split(' ')[0]))).toEqual(
    new Set(['list', 'read', 'write', 'remove', 'upload']),
  );
  return [...steps.entries()];
}

test.each(['failure', 'lostReply'] as const)(
  'a %s at any storage or network step ends with exactly one valid result',
  async (fault) => {
    for (const [index, step] of await everyStep()) {
      const { phone, id, races } = await raceWith(fault, index);
      expect({ step, results: [...phone.results], races }).toMatchObject({
        step,
        results: [[id, { status: 'valid', distanceM: 100 }]],
        races: [{ id, upload: { status: 'uploaded' } }],
      });
    }
  },
);

test('a kill at any step ends with exactly one result, or none before the first pull', async () => {
  const seen = new Set<string>();
  for (const [index, step] of await everyStep()) {
    const { phone, id, phaseAtKill = 'unpaired', races } = await raceWith('kill', index);
    seen.add(phaseAtKill);
    const outcome = { step, phaseAtKill, results: [...phone.results], races };
    if (!['racing', 'finishing', 'ended'].includes(phaseAtKill)) {
      expect({ ...outcome, disk: [...phone.disk.keys()] }).toMatchObject({
        results: [],
        races: [],
        disk: [],
      });
      continue;
    }
    const isMidPiece = phaseAtKill === 'racing';
    expect(outcome).toMatchObject({
      step,
      results: [[id, { status: isMidPiece ? 'invalid' : 'valid' }]],
      races: [
        { id, ending: isMidPiece ? 'interrupted' : 'finished', upload: { status: 'uploaded' } },
      ],
    });
  }
  expect([...seen]).toEqual(expect.arrayContaining(['ready', 'racing', 'finishing', 'ended']));
});

test('a kill at any step of the recovery still ends with exactly one result', async () => {
  async function recoverWith(killedStep: number | null) {
    const phone = new Phone();
    const id = (await phone.launch()).start();
    await passSeconds(18);
    const firstStep = phone.steps.length;
    phone.faultAt = (_, index) => (index - firstStep === killedStep ? 'kill' : null);
    await phone.launch();
    await passSeconds(1);
    const stepCount = phone.steps.length - firstStep;
    const { races } = await phone.launch();
    await passSeconds(1);
    expect([...phone.results.keys()]).toEqual([id]);
    expect(races()).toMatchObject([{ id, ending: 'interrupted', upload: { status: 'uploaded' } }]);
    return stepCount;
  }
  const stepCount = await recoverWith(null);
  for (let step = 0; step < stepCount; step++) await recoverWith(step);
});
