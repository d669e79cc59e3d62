import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, themedSheet } from '@/lib/theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useSheet().card, style]} {...rest} />;
}

const useSheet = themedSheet((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
    boxShadow: '0 1px 2px rgba(0,0,0,0.04)',
    padding: 14,
    gap: space.medium,
  },
}));
