import { OWNER, type World } from './world';

type Value = string | number;

/** What must not travel, by the name that the table of access rules knows it under. */
export function marksOf({ people, pieces, platformWeighIns, gymWeighIns }: World) {
  const { owner } = people;
  const figuresOf = (results: World['pieces']['gymPtw']) =>
    results.flatMap((each) => [each.elapsedSec, each.avgWatts, each.sampleCount, each.startedAt]);
  return {
    name: [OWNER.displayName],
    alias: [owner.profile.alias],
    ptwAlias: [owner.profile.ptwAlias],
    email: [owner.email],
    birthYear: [OWNER.birthYear],
    userId: [owner.profile.id, owner.authSubject],
    serial: [OWNER.serial],
    platformWeight: platformWeighIns.map(({ weightKg }) => weightKg),
    gymWeight: gymWeighIns.map(({ weightKg }) => weightKg),
    platformPhoto: platformWeighIns.map(({ jpegBase64 }) => jpegBase64),
    gymPhoto: gymWeighIns.map(({ jpegBase64 }) => jpegBase64),
    publicPtwFigures: figuresOf(pieces.publicPtw),
    gymPtwFigures: figuresOf(pieces.gymPtw),
    figuresOnPlatformWeightInGym: figuresOf(pieces.onPlatformWeightInGym),
  } satisfies Record<string, Value[]>;
}

/** Where these appear matters too: an Open alias on a Power-to-Weight ladder is a leak. */
const IDENTITIES = ['name', 'alias', 'ptwAlias'];

function holds(leaf: Value, value: Value) {
  if (typeof leaf === 'number') return leaf === value;
  if (typeof value === 'string') return leaf.includes(value);
  // A figure inside a sentence, but not digits of an id, a date or base64.
  return leaf.split(/[^\w.:/+-]|\.(?!\d)/).includes(String(value));
}

const isObject = (node: unknown): node is Record<string, unknown> =>
  typeof node === 'object' && node !== null;

function placeOf({ ladder }: Record<string, unknown>) {
  if (!isObject(ladder)) return undefined;
  return ladder.isPrivate ? 'gym' : String(ladder.type);
}

/** The marks in a JSON value. An identity comes with the ladder it stands on, as "alias@open". */
export function sightingsIn(
  node: unknown,
  marks: Record<string, Value[]>,
  place?: string,
): string[] {
  if (typeof node === 'string' || typeof node === 'number') {
    return Object.entries(marks)
      .filter(([, values]) => values.some((value) => holds(node, value)))
      .map(([mark]) => (place && IDENTITIES.includes(mark) ? `${mark}@${place}` : mark));
  }
  if (!isObject(node)) return [];
  // Samples pass through every small number, so a piece is told by its serial instead.
  const children = Object.values('serial' in node ? { ...node, samples: null } : node);
  const found = children.flatMap((child) => sightingsIn(child, marks, placeOf(node) ?? place));
  return 'heartRate' in node ? [...found, 'heartRate'] : found;
}
