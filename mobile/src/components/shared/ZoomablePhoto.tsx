import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, themedSheet } from '@/lib/theme';
import { MAX_ZOOM, movedBy, WHOLE_PICTURE, zoomedBy } from '@/lib/zoom';

const STEPS = [
  { name: 'out', icon: 'remove', factor: 1 / 2, limit: 1 },
  { name: 'in', icon: 'add', factor: 2, limit: MAX_ZOOM },
] as const;

export function ZoomablePhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(WHOLE_PICTURE);
  const isZoomed = zoom.scale > 1;
  const source = useMemo(() => ({ uri }), [uri]);
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange, focalX: x, focalY: y }) =>
            setZoom((last) => zoomedBy(last, frame, scaleChange, { x, y })),
          ),
        // Until the photo is zoomed, a drag scrolls the page.
        Gesture.Pan()
          .runOnJS(true)
          .enabled(isZoomed)
          .minDistance(2)
          .onChange(({ changeX, changeY }) =>
            setZoom((last) => movedBy(last, frame, changeX, changeY)),
          ),
      ),
    [frame, isZoomed],
  );
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  return (
    <Stack gap="tight">
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View
          accessible
          role="img"
          aria-label={t('weighIn.photo.label')}
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <View style={[StyleSheet.absoluteFill, styles.picture, { transform }]}>
            <Image source={source} resizeMode="contain" style={StyleSheet.absoluteFill} />
          </View>
        </View>
      </GestureDetector>
      <Stack row>
        <Text preset="note" tone="secondary" style={styles.hint}>
          {t(isZoomed ? 'weighIn.zoom.drag' : 'weighIn.zoom.pinch')}
        </Text>
        {STEPS.map(({ name, icon, factor, limit }) => (
          <Touchable
            key={name}
            aria-label={t(`weighIn.zoom.${name}`)}
            disabled={zoom.scale === limit}
            style={styles.step}
            onPress={() => setZoom((last) => zoomedBy(last, frame, factor))}
          >
            <Icon name={icon} tone={zoom.scale === limit ? 'faint' : 'accent'} />
          </Touchable>
        ))}
      </Stack>
    </Stack>
  );
}

const useSheet = themedSheet((palette) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.recessed,
  },
  // A browser would otherwise start dragging the image file.
  picture: { pointerEvents: 'none' },
  hint: { flex: 1 },
  step: { alignItems: 'center', borderRadius: radius.capsule, backgroundColor: palette.accentWash },
}));
