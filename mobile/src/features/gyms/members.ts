import { dayText } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { dotted } from '@/lib/labels';
import type { Schemas } from '@/types/api';
import type { Member } from './api';

/** Only the owner changes roles or removes an admin. */
export function changesOpenTo({ isOwner }: Schemas['Gym'], { isMe, role }: Member) {
  if (isMe) return [];
  if (isOwner) return [role === 'admin' ? 'demote' : 'promote', 'remove'] as const;
  return role === 'member' ? (['remove'] as const) : [];
}

export const standingText = (member: Member) =>
  dotted(
    member.isMe && i18n.t('common.you'),
    i18n.t(`gyms.role.${member.isOwner ? 'owner' : member.role}`),
    i18n.t('gyms.member.since', { day: dayText(member.joinedAt) }),
  );
