import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { space } from '@/lib/theme';

interface Props {
  refresh: () => Promise<unknown>;
  toTop: () => void;
  /** Absent for someone who is not on the ladder. */
  toOwnRow: (() => void) | undefined;
}

export function ListTools({ refresh, toTop, toOwnRow }: Props) {
  const { t } = useTranslation();
  const [isRefreshing, setRefreshing] = useState(false);
  return (
    <Stack row gap="tight" style={styles.tools}>
      <Stack row gap="tight">
        <Button kind="plain" icon="arrow-up" label={t('ladders.standings.toTop')} onPress={toTop} />
        {toOwnRow && (
          <Button
            kind="plain"
            icon="locate"
            label={t('ladders.standings.toMine')}
            onPress={toOwnRow}
          />
        )}
      </Stack>
      <Button
        kind="plain"
        icon="refresh"
        label={t('ladders.standings.refresh')}
        isBusy={isRefreshing}
        onPress={() => {
          setRefreshing(true);
          void refresh().finally(() => setRefreshing(false));
        }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tools: { flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: space.tight },
});
