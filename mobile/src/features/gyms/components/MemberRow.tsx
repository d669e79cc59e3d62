import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { dayText } from '@/lib/dates';
import { dotted } from '@/lib/labels';
import type { Schemas } from '@/types/api';
import type { Member } from '../api';
import { useMemberChange } from '../hooks';

type Gym = Schemas['Gym'];

/** Only the owner changes roles or removes an admin. */
function changesOpenTo({ isOwner }: Gym, { isMe, role }: Member) {
  if (isMe) return [];
  if (isOwner) return [role === 'admin' ? 'demote' : 'promote', 'remove'] as const;
  return role === 'member' ? (['remove'] as const) : [];
}

export function MemberRow({ gym, member }: { gym: Gym; member: Member }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const changing = useMemberChange(gym.id, member);
  const changes = changesOpenTo(gym, member);
  const close = () => setOpen(false);
  const standing = dotted(
    member.isMe && t('common.you'),
    t(`gyms.role.${member.isOwner ? 'owner' : member.role}`),
    t('gyms.member.since', { day: dayText(member.joinedAt) }),
  );
  return (
    <>
      <ListRow
        title={member.name}
        subline={standing}
        leading={<Avatar name={member.name} isMe={member.isMe} />}
        onPress={changes.length > 0 ? () => setOpen(true) : undefined}
      />
      {isOpen && (
        <Dialog title={member.name} message={standing} onClose={close}>
          {changes.map((change) => (
            <Stack key={change}>
              <Text preset="note">{t(`gyms.member.${change}.effect`)}</Text>
              <Button
                kind={change === 'remove' ? 'destructive' : 'soft'}
                label={t(`gyms.member.${change}.action`)}
                isBusy={changing.isPending && changing.variables === change}
                onPress={() => changing.mutate(change, { onSettled: close })}
              />
            </Stack>
          ))}
          <Button kind="plain" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
