// The common header libraries need `TextDecoder` or Node's streams, and Hermes has neither.
import type { ImageSize } from './pixelImage.ts';

/** The stored size, and the EXIF orientation from 1 (upright) to 8. */
export interface ImageHeader extends ImageSize {
  orientation: number;
}

const UPRIGHT = 1;
const PNG_SIGNATURE = 0x89504e47;
const JPEG_SIGNATURE = 0xffd8;
const JPEG_APP1_MARKER = 0xffe1;
/** Start-of-frame markers of baseline, extended and progressive JPEG. */
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const EXIF_SIGNATURE = 0x45786966;
const TIFF_LITTLE_ENDIAN = 0x4949;
const TIFF_ORIENTATION_TAG = 0x0112;
const TIFF_ENTRY_LENGTH = 12;

function readOrientation(view: DataView, tiffOffset: number): number {
  const isLittleEndian = view.getUint16(tiffOffset) === TIFF_LITTLE_ENDIAN;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * TIFF_ENTRY_LENGTH;
    if (view.getUint16(entryOffset, isLittleEndian) === TIFF_ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return UPRIGHT;
}

function readJpegHeader(view: DataView): ImageHeader {
  let orientation = UPRIGHT;
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) {
    if (
      view.getUint16(offset) === JPEG_APP1_MARKER &&
      view.getUint32(offset + 4) === EXIF_SIGNATURE
    ) {
      orientation = readOrientation(view, offset + 10);
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5), orientation };
}

/** Reads the header from the first `bytes` of a PNG or JPEG file. Throws for anything else. */
export function readImageHeader(bytes: Uint8Array): ImageHeader {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint32(0) === PNG_SIGNATURE) {
    return { width: view.getUint32(16), height: view.getUint32(20), orientation: UPRIGHT };
  }
  if (view.getUint16(0) === JPEG_SIGNATURE) {
    return readJpegHeader(view);
  }
  throw new TypeError('bytes must start with a PNG or JPEG signature');
}
