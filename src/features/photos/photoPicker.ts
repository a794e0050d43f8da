import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export class CameraPermissionError extends Error {}

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new CameraPermissionError('Camera permission was denied');
  }
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
}

/**
 * Returns the URIs of the picked originals, or none if the user cancels.
 * Some Android pickers ignore `selectionLimit`. The library picker needs no permission.
 */
export async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<string[]> {
  const { assets } = await (source === 'camera'
    ? launchCamera()
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        selectionLimit,
      }));
  return assets?.map((asset) => asset.uri) ?? [];
}
