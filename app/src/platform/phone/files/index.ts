import { shareAsync } from 'expo-sharing';
import type { DeviceFiles } from '../../../services/deviceFiles';
import { compressImage } from './compressImage';
import { DropTarget } from './DropTarget';
import { createFormPart } from './formPart';
import { PdfFrame } from './PdfFrame';
import { persistentStore } from './persistentStore';
import { camera, pickDocuments, pickPhotos } from './pickers';
import { clearTemporaryFiles, createTemporaryFile, releaseTemporaryFile } from './temporaryFiles';

export const phoneFiles: DeviceFiles = {
  pickDocuments,
  pickPhotos,
  camera,
  compressImage,
  createFormPart,
  createTemporaryFile,
  releaseTemporaryFile,
  clearTemporaryFiles,
  persistentStore,
  exportFile: ({ uri, name }) => shareAsync(uri, { dialogTitle: name }),
  DropTarget,
  PdfFrame,
};
