import path from 'node:path';
import { createWorker } from 'tesseract.js';
import {
  createTesseractRecognizer,
  type TesseractLanguage,
  type TesseractRecognizer,
} from './tesseractRecognizer';

/** Returns the directory that holds `<language>.traineddata.gz`. */
export function getLanguageDirectory(language: TesseractLanguage): string {
  const packagePath = require.resolve(`@tesseract.js-data/${language}/package.json`);
  return path.join(path.dirname(packagePath), '4.0.0_best_int');
}

export function createNodeTextRecognizer(): TesseractRecognizer {
  return createTesseractRecognizer(createWorker, language => ({
    langPath: getLanguageDirectory(language),
  }));
}
