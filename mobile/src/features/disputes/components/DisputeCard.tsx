import { RULINGS, SIDES, type Ruling } from '@erg/core/ladder/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckList } from '@/components/shared/CheckList';
import { JudgedPiece } from '@/components/shared/JudgedPiece';
import { Card } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Hairline';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import { dotted, eventTitle, ladderKind } from '@/lib/labels';
import type { Schemas } from '@/types/api';

interface Props {
  item: Schemas['DisputeCase'];
  onRule: (ruling: Ruling) => void;
}

export function DisputeCard({ item, onRule }: Props) {
  const { t } = useTranslation();
  const { ladder, dispute, winner } = item;
  const isPossible: Record<Ruling, boolean> = {
    uphold: true,
    invalidateChallenger: item.challenger.result?.status === 'valid',
    invalidateTarget: item.target.result?.status === 'valid',
    void: true,
  };
  const raised = { name: item[dispute.raisedBy].name, time: momentText(dispute.raisedAt) };
  return (
    <Card role="article">
      <View>
        <Text role="heading" preset="heading">
          {eventTitle(ladder)}
        </Text>
        <Text preset="note" tone="secondary">
          {dotted(ladderKind(ladder), !winner && t('disputes.tie'))}
        </Text>
      </View>
      <Notice
        tone="warning"
        icon="flag-outline"
        title={t('disputes.raisedBy', raised)}
        message={dispute.reason ?? t('disputes.noReason')}
      />
      {SIDES.map((side) => {
        const { name, result } = item[side];
        return (
          <Section key={side} title={t(`disputes.side.${side}`)} layout="free">
            <Stack row>
              <Text preset="strong" style={styles.name}>
                {name}
              </Text>
              {side === winner && <Tag label={t('challenges.winner')} />}
            </Stack>
            {result ? (
              <>
                <JudgedPiece result={result} ladder={ladder} />
                <CheckList checks={result.checks} />
              </>
            ) : (
              <Text tone="secondary">{t('disputes.noPiece')}</Text>
            )}
            <Hairline />
          </Section>
        );
      })}
      <Section title={t('disputes.rule')}>
        {RULINGS.filter((ruling) => isPossible[ruling]).map((ruling) => (
          <ListRow
            key={ruling}
            title={t(`disputes.ruling.${ruling}.title`)}
            tone={ruling === 'uphold' ? 'accent' : 'danger'}
            onPress={() => onRule(ruling)}
          />
        ))}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
