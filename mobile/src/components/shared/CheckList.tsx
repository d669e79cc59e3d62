import type { Check } from '@erg/core/race/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme';

/** Which checks a piece passed, without their figures: all that others may know of them. */
export function CheckList({ checks }: { checks: readonly Pick<Check, 'id' | 'passed'>[] }) {
  const { t } = useTranslation();
  const passedCount = checks.filter((check) => check.passed).length;
  return (
    <Stack gap="tight">
      <Text preset="label">
        {t('diagnostics.checksPassed', { passed: passedCount, total: checks.length })}
      </Text>
      <View style={styles.checks}>
        {checks.map(({ id, passed }) => (
          <View key={id} accessible style={styles.check}>
            <CheckMark passed={passed} size={14} />
            <Text preset="note" tone={passed ? 'secondary' : 'danger'} style={styles.name}>
              {t(`diagnostics.check.${id}`)}
            </Text>
          </View>
        ))}
      </View>
    </Stack>
  );
}

export function CheckMark({ passed, size }: { passed: boolean; size?: number }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t(passed ? 'diagnostics.passed' : 'diagnostics.failed')}>
      <Icon
        name={passed ? 'checkmark' : 'close-circle'}
        size={size}
        tone={passed ? 'accent' : 'danger'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium, rowGap: 2 },
  check: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
