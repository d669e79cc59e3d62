import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, usePalette, type Tone } from '@/lib/theme';

interface Props extends TextProps {
  preset?: keyof typeof typeScale;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ preset = 'body', tone = 'text', centered, style, ...rest }: Props) {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typeScale[preset], { color, textAlign: centered ? 'center' : 'left' }, style]}
      {...rest}
    />
  );
}
