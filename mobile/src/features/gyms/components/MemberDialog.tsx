import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/types/api';
import type { Member } from '../api';
import { useMemberChange } from '../hooks';
import { changesOpenTo, standingText } from '../members';

interface Props {
  gym: Schemas['Gym'];
  member: Member;
  onClose: () => void;
}

export function MemberDialog({ gym, member, onClose }: Props) {
  const { t } = useTranslation();
  const changing = useMemberChange(gym.id, member);
  return (
    <Dialog title={member.name} message={standingText(member)} onClose={onClose}>
      {changesOpenTo(gym, member).map((change) => (
        <Stack key={change}>
          <Text preset="note">{t(`gyms.member.${change}.effect`)}</Text>
          <Button
            kind={change === 'remove' ? 'destructive' : 'soft'}
            label={t(`gyms.member.${change}.action`)}
            isBusy={changing.isPending && changing.variables === change}
            onPress={() => changing.mutate(change, { onSettled: onClose })}
          />
        </Stack>
      ))}
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
