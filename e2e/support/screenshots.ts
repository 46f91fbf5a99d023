import { chooseFiles } from './collection';

/** The first scan also loads the OCR engine. */
export const SCAN_TIMEOUT = { timeout: 120_000 };

/** Picks samples of dev/screenshots/images, by name, on the import screen. */
export function chooseScreenshots(phone, names, buttonName = 'Choose screenshots') {
  return chooseFiles(
    phone,
    buttonName,
    names.map(name => `dev/screenshots/images/${name}.png`),
  );
}

export const SAVED_SNORLAX = {
  speciesId: 'snorlax',
  form: 'normal',
  caughtDate: '2024-05-01',
  level: 20,
  fast: 'lick',
};
