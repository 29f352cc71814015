import { Directory, File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { deviceFileSharing } from '../../src/services/device/deviceFileSharing';
import { deviceImagePicker } from '../../src/services/device/deviceImagePicker';
import { deviceLinks } from '../../src/services/device/deviceLinks';
import { secureTokenStore } from '../../src/services/device/secureTokenStore';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

describe('deviceFileSharing', () => {
  it('shares a file that holds the content', async () => {
    const file = { uri: 'file:///cache/shared/Q-1042.pdf', create: jest.fn(), write: jest.fn() };
    const content = new Uint8Array([1, 2]);
    File.mockImplementation(() => file);

    await deviceFileSharing.shareFile({
      fileName: 'Q-1042.pdf',
      mimeType: 'application/pdf',
      content,
    });

    expect(file.write).toHaveBeenCalledWith(content);
    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/pdf' });
  });

  it('deletes the directory of shared files', async () => {
    const directory = { exists: true, delete: jest.fn() };
    Directory.mockImplementation(() => directory);

    await deviceFileSharing.removeSharedFiles();

    expect(directory.delete).toHaveBeenCalledTimes(1);
  });
});

describe('secureTokenStore', () => {
  it('stores a value for this device only', () => {
    secureTokenStore.setItem('session.tokens', 'value');

    expect(setItemAsync).toHaveBeenCalledWith('session.tokens', 'value', {
      keychainAccessible: 'this-device-only',
    });
  });
});

describe('deviceImagePicker', () => {
  it('resolves to null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceImagePicker.pickImage()).toBeNull();
  });

  it("describes the image as React Native's FormData expects", async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///logo.png', mimeType: 'image/png' }],
    });

    const { formDataPart } = await deviceImagePicker.pickImage();

    expect(formDataPart).toEqual({ uri: 'file:///logo.png', type: 'image/png', name: 'image' });
  });
});

describe('deviceLinks', () => {
  it('passes on a link that arrives while the app runs', () => {
    const listener = jest.fn();
    deviceLinks.subscribeToUrls(listener);

    Linking.addEventListener.mock.lastCall[1]({ url: 'showlane://prospects/1' });

    expect(listener).toHaveBeenCalledWith('showlane://prospects/1');
  });
});
