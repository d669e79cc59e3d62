import { isOpen } from '@erg/core/ladder/states';
import { expect } from 'vitest';
import {
  acceptChallenge,
  createChallenge,
  declineChallenge,
  listChallenges,
} from '../../src/features/challenges/endpoints';
import { raiseDispute } from '../../src/features/disputes/endpoints';
import type { Ladder } from '../../src/features/ladders/catalogue';
import { joinLadder, leaveLadder, readStandings } from '../../src/features/ladders/endpoints';
import { uploadResult } from '../../src/features/results/endpoints';
import type { clientFor } from './client';
import { byId, uploadOf } from './competitors';

type Client = ReturnType<typeof clientFor>;

/** Repeated, to keep challenges flowing. */
export const MOVES = [
  ...(['challenge', 'challenge', 'challenge', 'accept', 'accept', 'accept'] as const),
  ...(['race', 'race', 'race', 'race', 'timeTrial', 'decline'] as const),
  ...(['dispute', 'dispute', 'join', 'join', 'leave'] as const),
];

type Move = (typeof MOVES)[number];

export const pick = <Item>(items: readonly Item[], choice: number) => items[choice % items.length];

async function challengeOf(client: Client, segments: string[], choice: number) {
  const pages = await Promise.all(
    segments.map((segment) => client.call(listChallenges, { query: { segment } })),
  );
  const all = pages.flatMap(({ items }) => items);
  return pick(
    all.filter(({ state, disputeBy }) => isOpen(state) || disputeBy),
    choice,
  );
}

async function attempt(client: Client, ladder: Ladder, move: Move, choice: number) {
  const effort = { elapsedSec: 95 + (choice % 5), dropShare: choice % 7 === 0 ? 0.2 : 0 };
  switch (move) {
    case 'join':
    case 'leave':
      return client.send(move === 'join' ? joinLadder : leaveLadder, byId(ladder));
    case 'timeTrial':
      return client.send(uploadResult, uploadOf(ladder, null, effort));
    case 'challenge': {
      const rival = pick((await client.call(readStandings, byId(ladder))).inReach, choice);
      const body = { ladderId: ladder.id, targetEntryId: rival?.entryId };
      return rival && client.send(createChallenge, { body });
    }
    case 'accept':
    case 'decline': {
      const made = await challengeOf(client, ['incoming'], choice);
      return (
        made && client.send(move === 'accept' ? acceptChallenge : declineChallenge, byId(made))
      );
    }
    case 'race': {
      const made = await challengeOf(client, ['incoming', 'outgoing'], choice);
      return made && client.send(uploadResult, uploadOf(ladder, made, effort));
    }
    case 'dispute': {
      const made = await challengeOf(client, ['history'], choice);
      return made && client.send(raiseDispute, { ...byId(made), body: { reason: 'Unfair.' } });
    }
  }
}

/** Makes a move as the app would. It may be refused, but it may not fail, nor lose a piece. */
export async function play(client: Client, ladder: Ladder, move: Move, choice: number) {
  const response = await attempt(client, ladder, move, choice);
  if (!response) return;
  const mayBeRefused = !['race', 'timeTrial', 'join', 'leave'].includes(move);
  expect(mayBeRefused ? [200, 404, 409] : [200], `${move}: ${response.body}`).toContain(
    response.statusCode,
  );
}
