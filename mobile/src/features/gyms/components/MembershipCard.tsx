import { useTranslation } from 'react-i18next';
import { WaitingTag } from '@/components/shared/WaitingTag';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/labels';
import { useNavigator } from '@/lib/useNavigator';
import type { Schemas } from '@/types/api';
import { useLeaving } from '../hooks';
import { GymLadders } from './GymLadders';

export function MembershipCard({ gym }: { gym: Schemas['Gym'] }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const leaving = useLeaving(gym);
  const role = t(`gyms.role.${gym.isOwner ? 'owner' : gym.myRole}`);
  return (
    <Card>
      <Stack row gap="medium">
        <Avatar name={gym.name} size={44} isMe />
        <Stack grow gap="tight">
          <Text role="heading" preset="heading">
            {gym.name}
          </Text>
          <Text preset="note" tone="secondary">
            {dotted(role, t('gyms.members', { count: gym.memberCount }))}
          </Text>
        </Stack>
        <WaitingTag inQueue={({ gymId }) => gymId === gym.id} />
      </Stack>
      <GymLadders gymId={gym.id} />
      <Stack row>
        <Stack grow>
          {gym.myRole === 'admin' && (
            <Button
              kind="soft"
              label={t('gyms.manage')}
              spokenLabel={t('gyms.manageNamed', { gym: gym.name })}
              onPress={() => navigator.navigate('GymAdmin', { gymId: gym.id })}
            />
          )}
        </Stack>
        <Button
          kind="plainDanger"
          label={t('gyms.leave.action')}
          spokenLabel={t('gyms.leave.named', { gym: gym.name })}
          isBusy={leaving.isPending}
          onPress={() => leaving.mutate()}
        />
      </Stack>
    </Card>
  );
}
