import type { LiveFigures } from '@erg/core/monitor/raceState';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fonts, space, type Tone } from '@/lib/theme';
import { useConnected } from '../hooks';

/** The width of one character of the figures' typeface, as a share of its size. */
const CHARACTER_WIDTH = 0.6;
const TRACKING = -0.04;
const LINE_HEIGHT = 1.15;

interface FigureProps {
  read: (live: LiveFigures) => string | null;
  /** Room is kept for this many characters, so that the size holds as the figure changes. */
  characters: number;
  tone?: Tone;
}

/** All that renders again on a frame, and only when its text has changed. */
function Figure({ read, characters, tone }: FigureProps) {
  const { t } = useTranslation();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const text = useConnected(({ live }) => read(live)) ?? t('common.missing');
  const isStale = useConnected(({ link }) => link.status === 'lost');
  const widest = room.width / (CHARACTER_WIDTH * Math.max(characters, text.length));
  const fontSize = Math.max(1, Math.floor(Math.min(widest, room.height / LINE_HEIGHT)));
  const size = { fontSize, lineHeight: fontSize * LINE_HEIGHT, letterSpacing: fontSize * TRACKING };
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <Text
        centered
        tone={isStale ? 'secondary' : tone}
        allowFontScaling={false}
        style={[styles.figure, size]}
      >
        {text}
      </Text>
    </View>
  );
}

/** A live figure, as large as its share of the screen allows, over its label. */
export function Gauge({
  label,
  icon,
  ...figure
}: FigureProps & { label: string; icon?: IconName }) {
  return (
    <View accessible testID={label} style={styles.gauge}>
      <Figure {...figure} />
      <View style={styles.label}>
        <Text preset="overline" tone="secondary" centered maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1, paddingHorizontal: space.tight, paddingBottom: space.small },
  room: { flex: 1, justifyContent: 'center' },
  // Out of the flow, so that a change of text lays out nothing else.
  figure: { position: 'absolute', left: 0, right: 0, fontFamily: fonts.mono },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.tight },
});
