import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export const deviceImagePicker = {
  /** Resolves to `{ uri, formDataPart }`, or null if cancelled. The system picker needs no permission. */
  async pickImage() {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // iOS then converts HEIC to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (canceled) return null;

    const [{ uri, mimeType }] = assets;
    return { uri, formDataPart: { uri, type: mimeType, name: 'image' } };
  },
};
