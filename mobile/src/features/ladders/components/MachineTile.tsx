import type { Machine } from '@erg/core/race/event';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { hues, usePalette } from '@/lib/theme';

const SIZE = 36;

/** An athlete at each machine: the centre of the head, the body, and the thinner frame. */
const PICTOGRAMS = {
  row: {
    head: [9.5, 11],
    body: 'M10.5 15.5 13 22.5 18.5 18.5 22 23M10.5 15.5 18 15',
    frame: 'M6 26H27V23M18 15 24 17M24 19.5a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0-6.4 0',
  },
  ski: {
    head: [18, 9.5],
    body: 'M15.5 13.5 11 19.5 15.5 23.5 13.5 29M15.5 13.5 19 17.5 22 16',
    frame: 'M22 16 27 6.5V29.5H9',
  },
  bike: {
    head: [20.5, 8],
    body: 'M17.5 11.5 11.5 16 17 19.5 15 25M17.5 11.5 20 15.5H24',
    frame: 'M24 15.5 24.5 20M11.5 19 10.5 29M7 29H29M20.5 24a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  },
} as const;

export function MachineTile({ machine }: { machine: Machine }) {
  const { onFill } = usePalette();
  const { head, body, frame } = PICTOGRAMS[machine];
  const pen = {
    stroke: onFill,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={9} fill={hues[machine]} />
        <Circle cx={head[0]} cy={head[1]} r={2.3} fill={onFill} />
        <Path d={body} strokeWidth={2.4} {...pen} />
        <Path d={frame} strokeWidth={1.3} {...pen} />
      </Svg>
    </View>
  );
}
