import { WeighInTag } from '@/components/shared/WeighInTag';
import { ListRow } from '@/components/ui/ListRow';
import { dayText } from '@/lib/dates';
import { dotted } from '@/lib/labels';
import { useNavigator } from '@/lib/useNavigator';
import { kgText } from '@/lib/weighInText';
import type { Schemas } from '@/types/api';
import { placeOf } from '../scopes';

export function WeighInRow({ weighIn }: { weighIn: Schemas['OwnWeighIn'] }) {
  const navigator = useNavigator();
  return (
    <ListRow
      title={kgText(weighIn.weightKg)}
      subline={dotted(dayText(weighIn.submittedAt), placeOf(weighIn), weighIn.reason)}
      trailing={<WeighInTag state={weighIn.state} />}
      onPress={() => navigator.navigate('WeighInDetail', { weighInId: weighIn.id })}
    />
  );
}
