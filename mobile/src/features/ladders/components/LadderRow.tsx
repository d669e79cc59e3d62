import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { dotted, eventTitle, ladderKind } from '@/lib/labels';
import { hues } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';
import type { Schemas } from '@/types/api';
import { scoreText } from '../wording';
import { OwnRank } from './OwnRank';

const MACHINE_ICONS = { row: 'boat', ski: 'snow', bike: 'bicycle' } as const;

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
      leading={<Glyph name={MACHINE_ICONS[machine]} color={hues[machine]} />}
      trailing={myEntry && <OwnRank rank={myEntry.rank} total={entryCount} />}
      onPress={() => navigator.navigate('Standings', { ladderId: ladder.id })}
    />
  );
}
