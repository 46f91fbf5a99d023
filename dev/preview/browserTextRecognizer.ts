import { createWorker } from 'tesseract.js';
import { createTesseractRecognizer } from '../ocr/tesseractRecognizer';

const packagesUrl = `${window.location.origin}/files/node_modules`;

export const browserTextRecognizer = createTesseractRecognizer(createWorker, language => ({
  workerPath: `${packagesUrl}/tesseract.js/dist/worker.min.js`,
  corePath: `${packagesUrl}/tesseract.js-core`,
  langPath: `${packagesUrl}/@tesseract.js-data/${language}/4.0.0_best_int`,
}));
