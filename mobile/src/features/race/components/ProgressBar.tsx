import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedSheet } from '@/lib/theme';
import { useConnected } from '../hooks';

export function ProgressBar() {
  const { t } = useTranslation();
  const styles = useSheet();
  const percent = useConnected(({ live }) => Math.floor(live.progress * 500) / 5) ?? 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('race.live.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radius.capsule,
    backgroundColor: palette.recessed,
  },
  done: { height: '100%', backgroundColor: palette.accent },
}));
