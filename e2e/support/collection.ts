import type { FileChooser, Page } from '@playwright/test';
import { buildCreature } from '../../dev/samples/buildCreature';
import type { Creature } from '../../domain/src';

type Phone = { page: Page };

/**
 * Saves creatures on a launched phone and returns them. The app shows them at once and keeps them
 * across launches. Each item overrides the defaults of `buildCreature`.
 */
export async function seedCollection({ page }: Phone, items: Partial<Creature>[]) {
  const creatures = items.map(buildCreature);
  // One string crosses to the page far faster than thousands of objects.
  await page.evaluate(
    json => window.dexdayCollection.saveCreatures(JSON.parse(json)),
    JSON.stringify(creatures),
  );
  return creatures;
}

export function readCollection({ page }: Phone): Promise<Creature[]> {
  return page.evaluate(() => window.dexdayCollection.listCreatures());
}

/** Presses the button `buttonName` and answers the file picker that it opens. */
export async function chooseFiles(
  { page }: Phone,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(files);
}

export function createCsvFile(text: string) {
  return { name: 'collection.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}
