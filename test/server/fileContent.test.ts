import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { getIconPath, iconsApi, peopleApi } from '@kairan/contract';
import { getPixelColor } from '../support/sampleFiles';
import { expectRefusal, test } from '../support/serverTest';
import {
  computeChecksum,
  createFile,
  downloadBytes,
  getStorageUsedBytes,
  listStoredFiles,
  uploadFile,
} from '../support/uploads';

const createBinary = (signatureHex: string) =>
  Buffer.concat([Buffer.from(signatureHex, 'hex')], 600);
const EXECUTABLE = createBinary('4d5a9000');
const COMPOUND_FILE = createBinary('d0cf11e0a1b11ae1');
const ZIP_ARCHIVE = createBinary('504b0304');
const HTML = Buffer.from('<html><table><tr><td>1</td></tr></table></html>');
const WORKBOOK = await writeXlsxFile([[{ value: '予算' }]]).toBuffer();
const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } };
const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];

/** The left half is red and the right half is blue. */
function createImage(width: number, height: number) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } }).extend({
    right: width / 2,
    background: 'blue',
  });
}

async function uploadImage(user, room, fileName: string, content: Buffer) {
  const attachment = await uploadFile(user, createFile(room, { fileName, content }));
  return {
    attachment,
    stored: await downloadBytes(user, `/attachments/${attachment.id}`),
    thumbnail: await downloadBytes(user, `/attachments/${attachment.id}/thumbnail`),
  };
}

describe('content check', () => {
  test.for([
    [
      'a CSV that starts like a bitmap',
      'health.csv',
      Buffer.from('BMI,age,height,weight\n22,40,170,64\n'),
    ],
    ['UTF-16 text', 'export.txt', Buffer.from('\ufeffID\t名前\r\n', 'utf16le')],
    ['CP932 text', 'MEIBO.CSV', Buffer.from('fbfc8bb40d0a', 'hex')],
    ['a workbook', 'budget.xlsx', WORKBOOK],
    ['a password-protected workbook', 'budget.xlsx', COMPOUND_FILE],
    ['an HTML export', 'export.xls', HTML],
    ['an Ichitaro document', '起案.jtd', COMPOUND_FILE],
    ['a binary format unknown to file-type', '決裁.xdw', createBinary('600e8201')],
    ['a PDF with a leading line break', 'form.pdf', Buffer.from('\r\n%PDF-1.4\n')],
    ['a ZIP archive', 'photos.zip', ZIP_ARCHIVE],
  ])('%s is accepted as %s', async ([, fileName, content], { hana, room }) => {
    expect(await uploadFile(hana, createFile(room, { fileName, content }))).toMatchObject({
      fileName,
      status: 'ready',
    });
  });

  test.for([
    ['an executable', 'report.pdf', EXECUTABLE],
    ['an executable', 'memo.txt', EXECUTABLE],
    ['an executable', '決裁.xdw', EXECUTABLE],
    ['an executable', 'photos.zip', EXECUTABLE],
    ['a PDF', 'memo.txt', Buffer.from('%PDF-1.4\n')],
    ['a ZIP archive', 'letter.docx', ZIP_ARCHIVE],
    ['HTML', 'photo.png', HTML],
    ['HTML', 'river.mp4', HTML],
  ])('%s is refused as %s', async ([, fileName, content], { hana, room }) => {
    await expectRefusal(
      uploadFile(hana, createFile(room, { fileName, content })),
      'file_content_mismatch',
    );
  });

  test('refused content leaves neither reservation nor chunks', async ({ site, hana, room }) => {
    const file = createFile(room, { content: EXECUTABLE });
    await uploadFile(hana, file, [0, 300]);
    await expectRefusal(uploadFile(hana, file, [300, 600]), 'file_content_mismatch');
    expect(await getStorageUsedBytes(hana)).toBe(0);
    expect(await listStoredFiles(site, hana)).toEqual([]);
  });
});

describe('images', () => {
  test('a 12 MP photo is stored at 2048 px', async ({ hana, room }) => {
    const content = await createImage(4000, 3000).jpeg().toBuffer();
    const { stored } = await uploadImage(hana, room, 'bridge.jpg', content);
    expect(await sharp(stored).metadata()).toMatchObject({ width: 2048, height: 1536 });
  });

  test('a photo counts toward the quota at its compressed size', async ({ hana, room }) => {
    const content = await createImage(4000, 3000).jpeg().toBuffer();
    const { stored } = await uploadImage(hana, room, 'bridge.jpg', content);
    expect(await getStorageUsedBytes(hana)).toBe(stored.length);
  });

  test('a JPEG with orientation 6 is upright in file and thumbnail', async ({ hana, room }) => {
    const content = await createImage(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { attachment, stored, thumbnail } = await uploadImage(hana, room, 'bridge.jpg', content);
    expect(attachment).toMatchObject({ width: 200, height: 400 });
    for (const image of [stored, thumbnail]) {
      expect([await getPixelColor(image, 100, 10), await getPixelColor(image, 100, 390)]).toEqual([
        RED,
        BLUE,
      ]);
    }
  });

  test('the location is removed from a small JPEG', async ({ hana, room }) => {
    const { stored } = await uploadImage(
      hana,
      room,
      'bridge.jpg',
      await createImage(400, 200).withExif(GPS_EXIF).jpeg().toBuffer(),
    );
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  test('data after the end of a JPEG is removed', async ({ hana, room }) => {
    const content = Buffer.concat([
      await createImage(400, 200).jpeg().toBuffer(),
      Buffer.from('MotionPhoto_Data'),
    ]);
    const { stored } = await uploadImage(hana, room, 'bridge.jpg', content);
    expect(stored.includes('MotionPhoto_Data')).toBe(false);
  });

  test('a JPEG above quality 0.8 is recompressed', async ({ hana, room }) => {
    const content = await createImage(406, 200).jpeg({ quality: 100 }).toBuffer();
    const { stored } = await uploadImage(hana, room, 'bridge.jpg', content);
    expect(stored.length).toBeLessThan(content.length);
  });

  test.for([
    ['compressed.jpg', () => createImage(2048, 100).jpeg({ quality: 80, optimiseCoding: false })],
    ['map.gif', () => createImage(3000, 20).gif()],
    ['scan.tiff', () => createImage(3000, 20).tiff()],
  ])(
    '%s is stored unchanged, with a thumbnail',
    async ([fileName, createSource], { hana, room }) => {
      const content = await createSource().toBuffer();
      const { stored, thumbnail } = await uploadImage(hana, room, fileName, content);
      expect(computeChecksum(stored)).toBe(computeChecksum(content));
      expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 640 });
    },
  );

  test('a black line on a transparent PNG is stored on white', async ({ hana, room }) => {
    const content = await sharp({
      create: { width: 8, height: 64, channels: 4, background: 'black' },
    })
      .extend({ right: 56, background: { r: 0, g: 0, b: 0, alpha: 0 } })
      .png()
      .toBuffer();
    const { stored } = await uploadImage(hana, room, 'plan.png', content);
    expect([await getPixelColor(stored, 3, 30), await getPixelColor(stored, 40, 30)]).toEqual([
      BLACK,
      WHITE,
    ]);
  });

  test('IMG_0001.HEIC gets JPEG bytes, name and type', async ({ hana, room }) => {
    const content = await readFile(new URL('../fixtures/redBlue.heic', import.meta.url));
    const { attachment, stored } = await uploadImage(hana, room, 'IMG_0001.HEIC', content);
    expect(attachment).toMatchObject({ fileName: 'IMG_0001.jpg', mimeType: 'image/jpeg' });
    expect(await sharp(stored).metadata()).toMatchObject({
      format: 'jpeg',
      width: 320,
      height: 240,
    });
    expect([await getPixelColor(stored, 10, 10), await getPixelColor(stored, 310, 10)]).toEqual([
      RED,
      BLUE,
    ]);
  });

  test('a truncated JPEG is refused with the reason', async ({ hana, room }) => {
    const content = (await createImage(1000, 1000).jpeg().toBuffer()).subarray(0, 2000);
    await expectRefusal(
      uploadFile(hana, createFile(room, { fileName: 'bridge.jpg', content })),
      'image_unreadable',
    );
  });

  test('an image over the pixel limit is refused from its header', async ({ hana, room }) => {
    const content = await createImage(16, 16).jpeg().toBuffer();
    const frameHeaderOffset = content.indexOf('ffc0', 0, 'hex');
    content.writeUInt16BE(30_000, frameHeaderOffset + 5);
    content.writeUInt16BE(30_000, frameHeaderOffset + 7);
    await expectRefusal(
      uploadFile(hana, createFile(room, { fileName: 'map.jpg', content })),
      'image_too_large',
    );
  });
});

describe('icons', () => {
  async function setIcon(user, content?: Buffer) {
    const body = new FormData();
    body.set('file', new Blob([content ?? (await createImage(40, 40).png().toBuffer())]), 'icon');
    return (await user.request('/me/icon', { method: 'POST', body })).json();
  }

  test.for([
    ['small', 144],
    ['large', 768],
  ])(
    'the %s icon is square, upright and without metadata',
    async ([size, sidePx], { site, hana }) => {
      await setIcon(
        hana,
        await createImage(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
      );
      const { iconUrl } = await hana.call(peopleApi.me);
      const icon = await downloadBytes(site.guest, getIconPath(iconUrl, size));
      const { width, height, exif } = await sharp(icon).metadata();
      expect({ width, height, exif }).toEqual({ width: sidePx, height: sidePx, exif: undefined });
      expect(await getPixelColor(icon, sidePx - 5, 5)).toEqual(RED);
    },
  );

  test('replacing an icon invalidates the previous URL', async ({ hana }) => {
    const { iconUrl } = await setIcon(hana);
    await setIcon(hana);
    await expectRefusal(downloadBytes(hana, iconUrl), 'not_found');
  });

  test('removing an icon erases it', async ({ hana }) => {
    const { iconUrl } = await setIcon(hana);
    await hana.call(iconsApi.remove);
    expect((await hana.call(peopleApi.me)).iconUrl).toBeNull();
    await expectRefusal(downloadBytes(hana, iconUrl), 'not_found');
  });

  test('a new icon emits people:changed to colleagues', async ({ hana, ken }) => {
    const connection = await ken.connect();
    await setIcon(hana);
    expect(await connection.hears('people:changed')).toEqual({ userIds: [hana.id] });
  });

  test('SVG is refused as an icon', async ({ hana }) => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    expect(await setIcon(hana, svg)).toMatchObject({ code: 'image_unreadable' });
  });

  test('an icon over 20 MB is refused with the limit', async ({ hana }) => {
    expect(await setIcon(hana, Buffer.alloc(21 * 1024 * 1024))).toMatchObject({
      code: 'file_too_large',
      maxFileSizeMB: 20,
    });
  });
});
