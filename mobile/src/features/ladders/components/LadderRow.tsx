import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { dotted, eventTitle, ladderKind } from '@/lib/labels';
import { useNavigator } from '@/lib/useNavigator';
import type { Schemas } from '@/types/api';
import { scoreText } from '../wording';
import { MachineTile } from './MachineTile';
import { OwnRank } from './OwnRank';

export function LadderRow({ ladder }: { ladder: Schemas['Ladder'] }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { machine, myEntry, entryCount } = ladder;
  const detail = myEntry
    ? scoreText(myEntry.bestScore, ladder)
    : t('ladders.athletes', { count: entryCount });
  return (
    <ListRow
      title={eventTitle(ladder)}
      subline={dotted(ladderKind(ladder), detail)}
      leading={<MachineTile machine={machine} />}
      trailing={myEntry && <OwnRank rank={myEntry.rank} total={entryCount} />}
      onPress={() => navigator.navigate('Standings', { ladderId: ladder.id })}
    />
  );
}
