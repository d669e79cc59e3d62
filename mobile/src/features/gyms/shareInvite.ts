import { Share } from 'react-native';

export async function shareInvite(message: string) {
  await Share.share({ message });
}
