export const aliasOf = (digits: number) => `Athlete-${digits}`;

/** What stands in for a name that the viewer may not see, or that no longer exists. */
export const STAND_IN_NAMES = {
  deleted: 'Deleted athlete',
  formerMember: 'Former member',
  challenger: 'Challenger',
  target: 'Target',
  reviewer: 'A platform reviewer',
} as const;
