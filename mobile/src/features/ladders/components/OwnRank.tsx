import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function OwnRank({ rank, total }: { rank: number; total: number }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      accessible
      aria-label={t('ladders.rankOutOf', { rank, total })}
      style={styles.box}
    >
      <Text preset="figureLarge" tone="accent">
        {rank}
      </Text>
      <Text preset="note" tone="secondary">
        {t('ladders.outOf', { total })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { minWidth: 44, alignItems: 'center' } });
