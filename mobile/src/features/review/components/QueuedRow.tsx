import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useNavigator } from '@/lib/useNavigator';
import type { Schemas } from '@/types/api';
import { timingOf } from '../timing';

export function QueuedRow({ weighIn }: { weighIn: Schemas['QueuedWeighIn'] }) {
  const navigator = useNavigator();
  const isUrgent = weighIn.state === 'submitted' && weighIn.nextRaceBy !== null;
  return (
    <ListRow
      title={weighIn.name}
      subline={timingOf(weighIn)}
      leading={<Avatar name={weighIn.name} />}
      trailing={isUrgent && <Icon name="time-outline" tone="warning" />}
      onPress={() => navigator.navigate('ReviewWeighIn', { weighInId: weighIn.id })}
    />
  );
}
