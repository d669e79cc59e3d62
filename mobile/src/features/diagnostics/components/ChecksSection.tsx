import type { Check } from '@erg/core/race/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '@/components/shared/CheckList';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme';
import { limitText, measureText } from '../measureText';

const MARK_SIZE = 20;

function CheckRow({ check, serial }: { check: Check; serial?: string | null }) {
  const { id, passed, cause, reading } = check;
  const { t } = useTranslation();
  return (
    <View accessible role="group" testID={`check-${id}`}>
      <ListRow
        title={t(`diagnostics.check.${id}`)}
        subline={reading ? limitText(reading) : undefined}
        tone={passed ? 'text' : 'danger'}
        leading={<CheckMark passed={passed} size={MARK_SIZE} />}
        trailing={reading ? measureText(reading.measured, reading.unit) : id === 'serial' && serial}
      />
      {cause && (
        <Text preset="note" style={styles.advice}>
          {t(`diagnostics.cause.${cause}.advice`)}
        </Text>
      )}
    </View>
  );
}

/** Failed checks come first. */
export function ChecksSection({ checks, serial }: { checks: Check[]; serial?: string | null }) {
  const { t } = useTranslation();
  const passed = checks.filter((check) => check.passed);
  const failed = checks.filter((check) => !check.passed);
  return (
    <Section title={t('diagnostics.checksPassed', { passed: passed.length, total: checks.length })}>
      {[...failed, ...passed].map((check) => (
        <CheckRow key={check.id} check={check} serial={serial} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  advice: { marginLeft: MARK_SIZE + space.medium, marginTop: -space.small, marginBottom: 13 },
});
