import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, themedSheet } from '@/lib/theme';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet at the bottom of the screen, open for as long as it is mounted. */
export function Dialog({ title, message, onClose, children }: Props) {
  const styles = useSheet();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.sheet, { paddingBottom: Math.max(bottom, 15) }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" preset="heading">
              {title}
            </Text>
            <Text tone="secondary" style={styles.message}>
              {message}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useSheet = themedSheet((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    ...column,
    maxHeight: '90%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.card,
  },
  content: { paddingHorizontal: space.section, paddingTop: 24, gap: space.small },
  message: { marginBottom: space.small },
}));
