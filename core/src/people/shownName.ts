import type { LadderType, Side } from '../ladder/vocabulary';
import { STAND_IN_NAMES } from './alias';

export interface NamedPerson {
  displayName: string;
  alias: string;
  ptwAlias: string;
  showPublicName: boolean;
}

export type NameSetting =
  | { place: 'public'; ladderType: LadderType }
  | { place: 'gym'; personIsMember: boolean }
  /** A gym's ladder, seen by a platform reviewer from outside the gym. */
  | { place: 'gymFromOutside'; side: Side };

/** The one rule for what a viewer is told that a person is called. Apply it at read time. */
export function shownName(person: NamedPerson | null, setting: NameSetting): string {
  if (setting.place === 'gymFromOutside') return STAND_IN_NAMES[setting.side];
  if (!person) return STAND_IN_NAMES.deleted;
  if (setting.place === 'gym') {
    return setting.personIsMember ? person.displayName : STAND_IN_NAMES.formerMember;
  }
  if (person.showPublicName) return person.displayName;
  return setting.ladderType === 'ptw' ? person.ptwAlias : person.alias;
}

/**
 * Whether one name stands on both an Open and a Power-to-Weight ladder, where a time beside a
 * W/kg lets others estimate a weight.
 */
export function isNamedOnBothKinds(
  entered: readonly { type: LadderType; isPrivate: boolean }[],
  showPublicName: boolean,
) {
  const named = entered.filter((ladder) => ladder.isPrivate || showPublicName);
  return new Set(named.map((ladder) => ladder.type)).size > 1;
}
