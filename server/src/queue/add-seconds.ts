import { SECOND_MS } from '../../../domain/src/index.ts';

export function addSeconds(instant: Date, seconds: number): Date {
  return new Date(instant.getTime() + seconds * SECOND_MS);
}
