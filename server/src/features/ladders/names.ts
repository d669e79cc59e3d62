import { shownName, type NamedPerson } from '@erg/core/people/shownName';
import type { LadderRow } from '../../db/schema/ladders';

/** What someone is called on a ladder, to a viewer who may see that ladder. */
export const nameOnLadder = (
  ladder: Pick<LadderRow, 'isPrivate' | 'type'>,
  person: NamedPerson | null,
  personIsMember: boolean,
) =>
  shownName(
    person,
    ladder.isPrivate
      ? { place: 'gym', personIsMember }
      : { place: 'public', ladderType: ladder.type },
  );
