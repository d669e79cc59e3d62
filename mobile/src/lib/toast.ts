import Toast from 'react-native-toast-message';

const show = (type: 'success' | 'error' | 'info') => (message: string, onPress?: () => void) =>
  Toast.show({
    type,
    text1: message,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });

export const toast = { done: show('success'), failed: show('error'), news: show('info') };
