import { writeCacheFile } from '../support/phone/fileModules';

import { readFileSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { phoneFiles } from '../../app/src/platform/phone/files';
import { createPdfContent } from '../../dev/uploadForm';
import {
  createFixtures,
  findByRole,
  findByText,
  openRoom,
  pressControl,
  renderSignedInApp,
  site,
} from '../support/phone';
import { leaveRoom } from '../support/roomRequests';

const PDF_NAME = '議事録 (案).pdf';
/** Larger than the first chunk. */
const PDF_CONTENT = createPdfContent(200_000);
const JPEG_CONTENT = readFileSync('fixtures/teal.jpg');

async function renderRoom() {
  const { hana, ken, room } = await createFixtures();
  const connection = await ken.connect();
  await renderSignedInApp(hana);
  await openRoom(room.name);
  return {
    ken,
    waitForAttachment: async () => (await connection.hears('message:new')).attachments[0],
  };
}

async function sendAttachedFile(fileName: string) {
  await findByRole('button', `Remove ${fileName}`);
  await pressControl('Send');
}

async function sendPdf() {
  const uri = writeCacheFile('picked.pdf', PDF_CONTENT);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name: PDF_NAME }] });
  await pressControl('Attach');
  await pressControl('Choose files');
  await sendAttachedFile(PDF_NAME);
}

function mockManipulator() {
  const saveAsync = jest.fn(async () => ({
    uri: writeCacheFile('manipulated', JPEG_CONTENT),
    width: 64,
    height: 48,
  }));
  const context = { renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return saveAsync;
}

/** Returns the URI of the picked photo. */
async function sendPhoto() {
  const uri = writeCacheFile('picked.heic', new Uint8Array(5000));
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri, fileName: 'IMG_0001.HEIC' }] });
  await pressControl('Attach');
  await pressControl('Choose photos');
  await sendAttachedFile('IMG_0001.jpg');
  return uri;
}

test('a picked document arrives with its name and bytes', async () => {
  const { ken, waitForAttachment } = await renderRoom();

  await sendPdf();

  const { id, fileName } = await waitForAttachment();
  const response = await ken.request(`/attachments/${id}`);
  expect(fileName).toBe(PDF_NAME);
  expect(PDF_CONTENT.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('a picked photo is compressed to 2048 px at JPEG quality 0.8', async () => {
  const { waitForAttachment } = await renderRoom();
  const saveAsync = mockManipulator();

  const uri = await sendPhoto();

  expect(await waitForAttachment()).toMatchObject({ fileName: 'IMG_0001.jpg', width: 64 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(uri, {
    maxWidth: 2048,
    maxHeight: 2048,
  });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('a thumbnail opens the image in the File viewer', async () => {
  await renderRoom();
  mockManipulator();
  await sendPhoto();

  await pressControl('Open IMG_0001.jpg');

  expect(await findByRole('button', 'Zoom in')).toBeOnTheScreen();
});

test('a PNG keeps its format, so that the server can flatten it onto white', async () => {
  const saveAsync = mockManipulator();
  const file = { uri: 'file:///plan.png', name: 'plan.png', sizeBytes: 1 };

  const { name } = await phoneFiles.compressImage(file, { maxSidePixels: 2048, quality: 0.8 });

  expect(name).toBe('plan.png');
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

test('a denied camera permission offers the system settings', async () => {
  await renderRoom();
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  await pressControl('Attach');
  await pressControl('Take a photo');

  expect(await findByRole('button', 'Open settings')).toBeOnTheScreen();
});

test('a file from the native drop view is attached', async () => {
  const { waitForAttachment } = await renderRoom();
  const files = [
    { uri: writeCacheFile('dropped', Buffer.from('East gym,42')), name: 'shelters.csv' },
  ];

  await fireEvent(await findByText('No messages yet. Write the first one.'), 'filesDrop', {
    nativeEvent: { files, failedCount: 0 },
  });
  await sendAttachedFile('shelters.csv');

  expect(await waitForAttachment()).toMatchObject({ fileName: 'shelters.csv', sizeBytes: 11 });
});

test('a PDF opens in a WebView that loads the viewer from the Kairan server', async () => {
  const { waitForAttachment } = await renderRoom();
  await sendPdf();

  await pressControl(/^議事録 \(案\)\.pdf PDF/);

  expect((await screen.findByTestId('web-view')).props).toMatchObject({
    source: { uri: `${site.url}/app/pdf-viewer/index.html` },
    injectedJavaScript: expect.stringContaining(`/attachments/${(await waitForAttachment()).id}`),
  });
});

test('the share sheet receives the downloaded file under its name', async () => {
  await renderRoom();
  await sendPdf();
  await pressControl(/^議事録 \(案\)\.pdf PDF/);

  await pressControl('Save or share');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const sharedFile = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(sharedFile.name).toBe(PDF_NAME);
  expect(PDF_CONTENT.equals(await sharedFile.bytes())).toBe(true);
});

test('a downloaded file’s URI escapes the characters that Android rejects', async () => {
  const { uri } = await phoneFiles.createTemporaryFile({ body: null }, '[urgent] a|b 50%.pdf');

  expect(uri.split('/').at(-1)).toBe('%5Burgent%5D%20a%7Cb%2050%25.pdf');
});

test('the room list names the files of an unsent message whose room was left', async () => {
  const { hana, room } = await createFixtures();
  let resumeUpload;
  const uploadResumed = new Promise((resolve) => (resumeUpload = resolve));
  const createFormPart = (...args) => uploadResumed.then(() => phoneFiles.createFormPart(...args));
  await renderSignedInApp(hana, { files: { ...phoneFiles, createFormPart } });
  await openRoom(room.name);
  await sendPdf();
  await pressControl('Back');

  await leaveRoom(hana, room);
  resumeUpload();

  await findByText('This was not sent, because you are no longer in its room.');
  expect(screen.getByText(PDF_NAME)).toBeOnTheScreen();
});
