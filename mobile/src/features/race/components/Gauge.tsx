import type { LiveFigures } from '@erg/core/monitor/raceState';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fonts, space, type Tone } from '@/lib/theme';
import { useConnected } from '../hooks';

// As shares of the type size.
const CHARACTER_WIDTH = 0.6;
const TRACKING = -0.03;
const LINE_HEIGHT = 1.1;

const LABEL_HEIGHT = 26;

interface FigureProps {
  read: (live: LiveFigures) => string | null;
  /** Room is kept for this many characters, so that the size holds as the figure changes. */
  characters: number;
  tone?: Tone;
}

interface Room {
  width: number;
  height: number;
}

/** All that renders again on a frame, and only when its text has changed. */
function Figure({ read, characters, tone, room }: FigureProps & { room: Room }) {
  const { t } = useTranslation();
  const text = useConnected(({ live }) => read(live)) ?? t('common.missing');
  const isStale = useConnected(({ link }) => link.status === 'lost');
  const widest = room.width / (CHARACTER_WIDTH * Math.max(characters, text.length));
  const tallest = (room.height - LABEL_HEIGHT) / LINE_HEIGHT;
  const fontSize = Math.max(1, Math.floor(Math.min(widest, tallest)));
  const size = { fontSize, lineHeight: fontSize * LINE_HEIGHT, letterSpacing: fontSize * TRACKING };
  return (
    <Text
      centered
      tone={isStale ? 'secondary' : tone}
      allowFontScaling={false}
      style={[styles.figure, size]}
    >
      {text}
    </Text>
  );
}

/** A live figure, as large as its share of the screen allows, over its label. */
export function Gauge({
  label,
  icon,
  ...figure
}: FigureProps & { label: string; icon?: IconName }) {
  const [room, setRoom] = useState<Room>({ width: 0, height: 0 });
  return (
    <View
      accessible
      testID={label}
      style={styles.gauge}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={styles.content}>
        <Figure {...figure} room={room} />
        <View style={styles.label}>
          <Text preset="overline" tone="secondary" centered maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
          {icon && <Icon name={icon} size={14} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1, marginHorizontal: space.tight },
  // Out of the flow, so that the figure's size cannot change the room it was worked out from.
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
  figure: { fontFamily: fonts.mono },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.tight },
});
