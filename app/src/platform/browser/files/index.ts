import { getDocumentAsync } from 'expo-document-picker';
import type { DeviceFiles, LocalFile } from '../../../services/deviceFiles';
import { getBlob, registerBlob, releaseAllBlobs, releaseBlob } from './blobRegistry';
import { compressImage } from './compressImage';
import { DropTarget } from './DropTarget';
import { PdfFrame } from './PdfFrame';
import { persistentStore } from './persistentStore';

// Windows has no MIME type for HEIC, so `image/*` alone would hide those files.
const PHOTO_TYPES = ['image/*', '.heic', '.heif'];

async function pickFiles(type: string[], multiple: boolean): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple });
  return (assets ?? []).flatMap(({ file, name, uri }) =>
    file ? registerBlob(file, name, uri) : [],
  );
}

export const browserFiles: DeviceFiles = {
  pickDocuments: ({ multiple }) => pickFiles(['*/*'], multiple),
  pickPhotos: ({ multiple, includeVideos }) =>
    pickFiles(includeVideos ? [...PHOTO_TYPES, 'video/*'] : PHOTO_TYPES, multiple),

  compressImage,
  // Reading the bytes here reports an unreadable file, which `fetch` reports as a network error.
  createFormPart: async (file, range) =>
    new File([await getBlob(file).slice(range?.start, range?.end).arrayBuffer()], file.name),

  // A `blob:` URL has the app's origin. The generic type keeps HTML or SVG from running in it.
  createTemporaryFile: async (response, name) =>
    registerBlob(new Blob([await response.blob()], { type: 'application/octet-stream' }), name),
  releaseTemporaryFile: releaseBlob,
  clearTemporaryFiles: releaseAllBlobs,
  persistentStore,
  async exportFile({ uri, name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },

  DropTarget,
  PdfFrame,
};
