import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type Tone } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone | 'faint';
}

/** Always decoration: the text beside it carries the meaning. */
export function Icon({ name, size = 21, tone = 'secondary' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
