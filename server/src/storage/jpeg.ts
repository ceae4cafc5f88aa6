/** Decides from a JPEG's segments whether it can be stored without recompression. */

const MARKER = { jfif: 0xe0, iccProfile: 0xe2, quantization: 0xdb, startOfScan: 0xda };
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const TABLE_LENGTH = 64;

/** libjpeg's luminance table sums to about 1,475 at quality 80. A smaller sum is a higher quality. */
const MIN_LUMINANCE_TABLE_SUM = 1400;

interface Segment {
  marker: number;
  payload: Buffer;
}

function readHeaderSegments(jpeg: Buffer): Segment[] {
  const segments: Segment[] = [];
  let offset = 2;
  while (offset + 4 <= jpeg.length && jpeg[offset] === 0xff) {
    const marker = jpeg.readUInt8(offset + 1);
    const end = offset + 2 + jpeg.readUInt16BE(offset + 2);
    segments.push({ marker, payload: jpeg.subarray(offset + 4, end) });
    if (marker === MARKER.startOfScan) break;
    offset = end;
  }
  return segments;
}

/** The markers above JFIF hold application data and comments. A colour profile is not metadata. */
function isMetadata({ marker, payload }: Segment): boolean {
  const isColorProfile = marker === MARKER.iccProfile && payload.indexOf('ICC_PROFILE') === 0;
  return marker > MARKER.jfif && !isColorProfile;
}

function sumLuminanceTable(segments: Segment[]): number {
  const payload = segments.find(({ marker }) => marker === MARKER.quantization)?.payload;
  return payload?.subarray(1, 1 + TABLE_LENGTH).reduce((sum, value) => sum + value, 0) ?? 0;
}

/** True for quality 80 or lower, no metadata, and no trailing data such as a motion photo's video. */
export function isCompressedJpeg(jpeg: Buffer): boolean {
  const segments = readHeaderSegments(jpeg);
  return (
    segments.at(-1)?.marker === MARKER.startOfScan &&
    !segments.some(isMetadata) &&
    sumLuminanceTable(segments) >= MIN_LUMINANCE_TABLE_SUM &&
    jpeg.indexOf(END_OF_IMAGE) === jpeg.length - END_OF_IMAGE.length
  );
}
