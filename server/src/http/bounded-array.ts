import { z } from 'zod';

/**
 * An array that is refused at once when it is too long. With `.max` alone, zod validates every
 * item first, which blocks the process for seconds on a large body of invalid items.
 */
export function createBoundedArraySchema<Item extends z.ZodType>(item: Item, maxLength: number) {
  return z.preprocess((input, context) => {
    if (Array.isArray(input) && input.length > maxLength) {
      context.issues.push({ code: 'too_big', origin: 'array', maximum: maxLength, input });
    }
    return input;
  }, z.array(item).max(maxLength));
}
