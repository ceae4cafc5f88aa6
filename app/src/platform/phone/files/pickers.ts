import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { DeviceFiles, LocalFile } from '../../../services/deviceFiles';
import { toLocalFile } from './temporaryFiles';

function toLocalFiles({ assets }: ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    // The picker may transcode an asset, so the extension comes from `uri` and not `fileName`.
    const { name, extension } = new File(uri);
    return toLocalFile(uri, fileName ? fileName.replace(/\.[^.]*$/, '') + extension : name);
  });
}

export const pickDocuments: DeviceFiles['pickDocuments'] = async ({ multiple }) => {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name }) => toLocalFile(uri, name));
};

export const pickPhotos: DeviceFiles['pickPhotos'] = async ({ multiple, includeVideos }) =>
  toLocalFiles(
    await launchImageLibraryAsync({
      mediaTypes: includeVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: multiple,
      orderedSelection: true,
    }),
  );

export const camera: DeviceFiles['camera'] = {
  requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  takePhoto: async () => toLocalFiles(await launchCameraAsync({ mediaTypes: ['images'] })),
};
