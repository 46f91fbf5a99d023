import type { Creature, MegaForm } from './creature.ts';

export function listScreenshotUris(creature: Pick<Creature, 'megaForms'>): string[] {
  return creature.megaForms.flatMap(({ screenshotUri }) => screenshotUri ?? []);
}

/** Returns `creature` itself when `getUri` changes no screenshot. */
export function replaceScreenshotUris(
  creature: Creature,
  getUri: (megaForm: MegaForm) => string | null,
): Creature {
  return creature.megaForms.every(mega => getUri(mega) === mega.screenshotUri)
    ? creature
    : {
        ...creature,
        megaForms: creature.megaForms.map(mega => ({ ...mega, screenshotUri: getUri(mega) })),
      };
}
