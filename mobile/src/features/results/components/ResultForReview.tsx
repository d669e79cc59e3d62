import { useTranslation } from 'react-i18next';
import { JudgedPiece } from '@/components/shared/JudgedPiece';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { dotted, eventTitle, ladderKind } from '@/lib/labels';
import { space } from '@/lib/theme';
import type { Schemas } from '@/types/api';

interface Props {
  item: Schemas['ResultForReview'];
  onVoid: () => void;
}

export function ResultForReview({ item: { name, ladder, result }, onVoid }: Props) {
  const { t } = useTranslation();
  return (
    <Stack style={{ paddingVertical: space.gutter }}>
      <Stack row>
        <Stack grow gap="tight">
          <Text preset="strong">{name}</Text>
          <Text preset="note" tone="secondary">
            {dotted(eventTitle(ladder), ladderKind(ladder))}
          </Text>
        </Stack>
        <Button
          kind="plainDanger"
          label={t('diagnostics.review.void')}
          spokenLabel={t('diagnostics.review.voidSpoken', { name })}
          onPress={onVoid}
        />
      </Stack>
      <JudgedPiece result={result} ladder={ladder} />
    </Stack>
  );
}
