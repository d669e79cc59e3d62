import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { STANDING_LOOKS } from '@/lib/resultStanding';
import { radius, space, usePalette } from '@/lib/theme';
import type { Report } from '../report';

export function VerdictBanner({ report: { standing, verdict, voidReason } }: { report: Report }) {
  const { t } = useTranslation();
  const { tone, icon } = STANDING_LOOKS[standing];
  const backgroundColor = usePalette()[`${tone}Wash`];
  const causes = new Set(verdict.checks.flatMap(({ cause }) => cause ?? []));
  const reasons = [
    ...[...causes].map((cause) => t(`diagnostics.cause.${cause}.what`)),
    ...(voidReason === null ? [] : [t('diagnostics.voidReason', { reason: voidReason })]),
  ];
  return (
    <View role="status" style={[styles.banner, { backgroundColor }]}>
      <Stack row>
        <Icon name={icon} size={28} tone={tone} />
        <Text role="heading" preset="title" tone={tone} style={styles.title}>
          {t(`diagnostics.standing.${standing}.title`)}
        </Text>
      </Stack>
      {reasons.map((reason) => (
        <Text key={reason} preset="row">
          {reason}
        </Text>
      ))}
      <Text>{t(`diagnostics.standing.${standing}.message`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.gutter, gap: 6, borderRadius: radius.card },
  title: { flex: 1 },
});
