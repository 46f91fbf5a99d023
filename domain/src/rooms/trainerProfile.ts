export const MAX_TRAINER_NAME_LENGTH = 15;
/** A host and one guest. */
export const MIN_ROOM_CAPACITY = 2;

// A name has no comma or other search operator, because hosts paste names into the game's search.
const TRAINER_NAME = new RegExp(`^\\w{1,${MAX_TRAINER_NAME_LENGTH}}$`);
const TRAINER_CODE = /^\d{12}$/;

export interface TrainerProfile {
  trainerName: string;
  trainerCode: string;
}

/** Converts full-width characters to ASCII and removes white space and hyphens. */
export function normalizeTrainerText(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '');
}

export function isTrainerName(text: string): boolean {
  return TRAINER_NAME.test(normalizeTrainerText(text));
}

export function isTrainerCode(text: string): boolean {
  return TRAINER_CODE.test(normalizeTrainerText(text));
}

/** Groups the digits in fours, as the game does. */
export function formatTrainerCode(trainerCode: string): string {
  return trainerCode.replace(/(\d{4})(?=\d)/g, '$1 ');
}
