import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/lib/theme';

const STROKES = [0, 1, 2, 3, 4, 5, 6];

/** The force curves of a run of strokes, each higher than the last. */
export function StrokeCurves() {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height="100%" viewBox="0 0 390 300" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.45" stopColor={palette.page} stopOpacity={0} />
            <Stop offset="1" stopColor={palette.page} />
          </LinearGradient>
        </Defs>
        {STROKES.map((stroke) => {
          const height = 130 + stroke * 22;
          return (
            <Path
              key={stroke}
              d={`M${stroke * 55 - 70} 302c30 0 34 ${-height} 72 ${-height}s62 ${height} 120 ${height}`}
              fill={palette.accent}
              fillOpacity={0.07 + stroke * 0.025}
              stroke={palette.accent}
              strokeOpacity={0.3 + stroke * 0.1}
              strokeWidth={1.5}
            />
          );
        })}
        <Rect width={390} height={300} fill="url(#fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    flexBasis: 120,
    maxHeight: 340,
    marginHorizontal: -16,
    marginBottom: -56,
  },
});
