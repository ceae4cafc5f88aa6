/** File operations that differ between a phone and a browser. */

import type { ComponentType, ReactNode } from 'react';

/** A file on this device. `uri` is a `file:` URI on a phone and a `blob:` URL in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

export type LocalImage = LocalFile & ImageSize;

/** `start` is inclusive and `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

export interface CompressionOptions {
  maxSidePixels: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
  crop?: CropRectangle;
}

export interface PickerOptions {
  multiple: boolean;
}

export interface DropTargetProps {
  onDragActiveChange(isActive: boolean): void;
  onFiles(files: LocalFile[]): void;
  /** Called when the system could not deliver at least one of the dropped items. */
  onError(): void;
  children: ReactNode;
}

export interface PdfFrameProps {
  title: string;
  /** The pdf.js page on the Kairan server. */
  viewerUrl: string;
  documentUrl: string;
  accessToken: string;
  /** 1 fits the page width. */
  zoom: number;
  onLoad(): void;
  onError(): void;
}

/** Files that survive an app restart or a page reload. */
export interface PersistentFileStore {
  /** Consumes the temporary `file` and returns the stored copy. */
  save(key: string, file: LocalFile): Promise<LocalFile>;
  /** Rejects if no file is stored under `key`. */
  open(key: string, name: string): Promise<LocalFile>;
  remove(key: string): Promise<void>;
}

export interface DeviceFiles {
  /** Each picker resolves with an empty array when the user cancels. */
  pickDocuments(options: PickerOptions): Promise<LocalFile[]>;
  pickPhotos(options: PickerOptions & { includeVideos: boolean }): Promise<LocalFile[]>;
  /** Undefined in a browser, whose photo picker offers the camera itself. */
  camera?: {
    requestPermission(): Promise<boolean>;
    takePhoto(): Promise<LocalFile[]>;
  };

  /** Returns an upright copy without metadata. The image is never enlarged. */
  compressImage(file: LocalFile, options: CompressionOptions): Promise<LocalImage>;
  /** Returns a value for `FormData.append` with the bytes in `range`, or with the whole file. */
  createFormPart(file: LocalFile, range?: ByteRange): Promise<Blob>;

  createTemporaryFile(response: Response, name: string): Promise<LocalFile>;
  /** Frees a picked, dropped, compressed or downloaded file. The user's original is unaffected. */
  releaseTemporaryFile(file: LocalFile): void;
  clearTemporaryFiles(): void;
  persistentStore: PersistentFileStore;
  /** Starts a download in a browser and opens the share sheet on a phone. */
  exportFile(file: LocalFile): Promise<void>;

  /** Fills its parent and receives dropped files, and pasted files in a browser. */
  DropTarget: ComponentType<DropTargetProps>;
  PdfFrame: ComponentType<PdfFrameProps>;
}
