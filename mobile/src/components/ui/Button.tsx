import { ActivityIndicator } from 'react-native';
import { radius, space, themedSheet, usePalette, type Tone } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onFill',
  destructive: 'onFill',
  soft: 'accent',
  plain: 'accent',
  plainDanger: 'danger',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** For a label that needs its row to make sense, such as "Remove". */
  spokenLabel?: string;
}

export function Button(props: Props) {
  const { label, onPress, kind = 'primary', icon, isBusy = false, disabled = false } = props;
  const styles = useSheet();
  const palette = usePalette();
  const tone = LABEL_TONES[kind];
  return (
    <Touchable
      aria-label={props.spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.base, styles[kind], disabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} tone={tone} />}
          <Text preset="strong" tone={tone} centered style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useSheet = themedSheet((palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.gutter,
    borderRadius: radius.capsule,
  },
  primary: { minHeight: 50, backgroundColor: palette.fill },
  destructive: { minHeight: 50, backgroundColor: palette.dangerFill, borderRadius: radius.small },
  soft: { backgroundColor: palette.accentWash },
  plain: { paddingHorizontal: space.small },
  plainDanger: { paddingHorizontal: space.small },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
