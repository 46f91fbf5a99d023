import type { Services } from '../../src/services';

async function rejectImage(): Promise<never> {
  throw new Error('The entry point passed no image decoder from dev/ocr/.');
}

/** Decoding and OCR differ between Node and a browser, so each entry point replaces these. */
export const unavailableScanner: Pick<Services, 'imageProcessor' | 'textRecognizer'> = {
  imageProcessor: {
    readPixelCount: rejectImage,
    decodeImage: rejectImage,
    savePixels: rejectImage,
    deleteTemporaryImage: rejectImage,
  },
  textRecognizer: { recognizeText: rejectImage },
};
