import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GoodPhotoDrawing } from './GoodPhotoDrawing';

const POINTS = [
  { name: 'code', icon: 'checkmark', tone: 'accent' },
  { name: 'display', icon: 'checkmark', tone: 'accent' },
  { name: 'feet', icon: 'checkmark', tone: 'accent' },
  { name: 'nothingElse', icon: 'close', tone: 'danger' },
] as const;

export function PhotoGuide({ code }: { code: string }) {
  const { t } = useTranslation();
  return (
    <Stack row gap="medium">
      <GoodPhotoDrawing code={code} />
      <Stack grow>
        {POINTS.map(({ name, icon, tone }) => (
          <View key={name} style={styles.point}>
            <Icon name={icon} size={17} tone={tone} />
            <Text preset="note" style={styles.words}>
              {t(`weighIn.guide.${name}`)}
            </Text>
          </View>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: 'row', gap: 6 }, words: { flex: 1 } });
