import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, usePalette } from '@/lib/theme';

const VIEWFINDER = 'M6 22V6H22M98 6H114V22M114 138V154H98M22 154H6V138';
const SOLE = 'M-9 0Q0-6 10-1Q12 16 7 38Q0 45-6 38Q-3 22-9 0';
const SMALL_TOES = [
  { cx: 0.5, cy: -8, r: 2.1 },
  { cx: 5, cy: -7, r: 1.9 },
  { cx: 9, cy: -5, r: 1.7 },
];
const FEET = ['translate(77 103)', 'translate(43 103) scale(-1 1)'];
const ANY_READING = '88.8';

/** The view straight down from the scale, with the athlete's own code on the paper. */
export function GoodPhotoDrawing({ code }: { code: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const lettering = { fontFamily: fonts.mono, textAnchor: 'middle', x: 60 } as const;
  return (
    <View accessible role="img" aria-label={t('weighIn.guide.drawing')} style={styles.frame}>
      <Svg viewBox="0 0 120 160" width="100%" height="100%">
        <Rect width={120} height={160} rx={10} fill={palette.recessed} />
        <Path d={VIEWFINDER} fill="none" stroke={palette.accent} strokeWidth={1.5} />
        <G transform="rotate(-5 60 32)">
          <Rect x={26} y={17} width={68} height={29} rx={2} fill={palette.onFill} />
          <SvgText {...lettering} y={38} fontSize={19} fill={palette.fill}>
            {code}
          </SvgText>
        </G>
        <Rect x={18} y={56} width={84} height={93} rx={10} fill={palette.raised} />
        <Rect x={36} y={63} width={48} height={21} rx={4} fill={palette.toast} />
        <SvgText {...lettering} y={78.5} fontSize={14} fill={palette.onFill}>
          {ANY_READING}
        </SvgText>
        {FEET.map((transform) => (
          <G key={transform} transform={transform} fill={palette.accent}>
            <Path d={SOLE} />
            <Ellipse cx={-5.5} cy={-7} rx={3.2} ry={4} />
            {SMALL_TOES.map((toe) => (
              <Circle key={toe.cx} {...toe} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: 114, height: 152 } });
