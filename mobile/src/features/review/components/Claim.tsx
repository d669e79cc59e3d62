import { useTranslation } from 'react-i18next';
import { WeighInTag } from '@/components/shared/WeighInTag';
import { Avatar } from '@/components/ui/Avatar';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/labels';
import { kgText, poundsText } from '@/lib/weighInText';
import type { Schemas } from '@/types/api';
import { timingOf } from '../timing';

const signOf = (change: number) => (change === 0 ? '' : change > 0 ? '+' : '−');

/** What the photo is checked against. */
export function Claim({ evidence }: { evidence: Schemas['Evidence'] }) {
  const { t } = useTranslation();
  const { name, weightKg, dayCode, changeKg } = evidence;
  const change = changeKg === null ? null : signOf(changeKg) + kgText(Math.abs(changeKg));
  return (
    <Stack>
      <ListRow
        title={name}
        subline={timingOf(evidence)}
        leading={<Avatar name={name} size={44} />}
        trailing={<WeighInTag state={evidence.state} />}
      />
      <FigureStrip
        preset="figureLarge"
        figures={[
          { label: t('review.claimed'), value: kgText(weightKg) },
          { label: t('review.expectedCode'), value: dayCode },
        ]}
      />
      <Text preset="note" tone="secondary" centered>
        {dotted(
          poundsText(weightKg),
          change ? t('review.change', { change }) : t('review.noEarlier'),
        )}
      </Text>
    </Stack>
  );
}
