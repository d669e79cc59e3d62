import { simulatePiece } from '@erg/core/monitor/simulator/simulatePiece';
import { judgePiece } from '@erg/core/race/judge';
import type { StoredRace } from '@/lib/storedRace';

// A phone has React Native's Request and Expo's fetch. Only the latter's native half is replaced.
const mockNodeFetch = globalThis.fetch;
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  class NativeResponse {
    answer!: Response;
    get status() {
      return this.answer.status;
    }
    get _rawHeaders() {
      return [...this.answer.headers];
    }
    text() {
      return this.answer.text();
    }
    addListener() {}
  }
  class NativeRequest {
    response: NativeResponse;
    constructor(response: NativeResponse) {
      this.response = response;
    }
    async start(url: string, init: RequestInit, body: Uint8Array<ArrayBuffer> | null) {
      this.response.answer = await mockNodeFetch(url, { ...init, body });
    }
    cancel() {}
  }
  return { ExpoFetchModule: { NativeRequest, NativeResponse } };
});
const { Request, Headers } = require('whatwg-fetch');
Object.assign(globalThis, { Request, Headers }, require('expo/src/winter/fetch/fetch'));

const { answerOf, api }: typeof import('@/services/api/client') = require('@/services/api/client');
const { beginSession } = require('@/services/auth/session');
const { sendRace } = require('@/services/races/upload');

test("a gzipped race reaches the server whole through the phone's own fetch", async () => {
  await beginSession({ accessToken: 'demo-gymAdmin' }, true);
  const { accountId } = await answerOf(api.GET('/api/me'));
  const { ladders } = await answerOf(api.GET('/api/ladders'));
  const ladder = ladders.find(({ myEntry, eventValue }) => myEntry && eventValue === 2000);
  if (!ladder) throw new Error('The demo has its gym admin on row 2000 m.');
  // Without a serial, so that it changes no score that another test reads.
  const piece = simulatePiece(ladder, { seed: Date.now(), elapsedSec: 412.1, serial: null });
  const race: Partial<StoredRace> = {
    id: crypto.randomUUID(),
    accountId,
    purpose: { event: ladder, ladder, challengeId: null, raceBy: null },
    startedAtMs: Date.now() - piece.phoneMs,
    verdict: judgePiece(piece, ladder),
  };

  expect(await sendRace(race, ladder.id, piece)).toMatchObject({
    invalidReason: 'failedChecks',
    elapsedSec: 412.1,
    avgWatts: 320.1,
    sampleCount: piece.samples.length,
  });
});
