import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { CameraType, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { z } from 'zod';
import { removePhotoCopies, type PhotoCopy } from './photoCopies';

const LONG_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

// Android 9 and older also ask for storage, and only once the camera is launched.
const permissionRefusal = z.object({ code: z.literal('ERR_USER_REJECTED_PERMISSIONS') });

type Shot = { outcome: 'taken'; base64: string } | { outcome: 'cancelled' | 'denied' | 'failed' };

async function shoot(track: <Copy extends PhotoCopy>(copy: Copy) => Copy): Promise<Shot> {
  if (!(await requestCameraPermissionsAsync()).granted) return { outcome: 'denied' };
  const { assets } = await launchCameraAsync({ cameraType: CameraType.back });
  if (!assets?.[0]) return { outcome: 'cancelled' };

  const { uri, width, height } = track(assets[0]);
  const editing = track(ImageManipulator.manipulate(uri));
  if (Math.max(width, height) > LONG_EDGE_PIXELS) {
    editing.resize(width > height ? { width: LONG_EDGE_PIXELS } : { height: LONG_EDGE_PIXELS });
  }
  const bitmap = track(await editing.renderAsync());
  const { base64 } = track(
    await bitmap.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true }),
  );
  return base64 ? { outcome: 'taken', base64 } : { outcome: 'failed' };
}

/** Gives a resized JPEG without metadata. However it ends, it leaves no file behind. */
export async function photographScale(): Promise<Shot> {
  const copies: PhotoCopy[] = [];
  try {
    return await shoot((copy) => {
      copies.push(copy);
      return copy;
    });
  } catch (error) {
    return { outcome: permissionRefusal.safeParse(error).success ? 'denied' : 'failed' };
  } finally {
    removePhotoCopies(copies);
  }
}
