import { z } from 'zod';

const textSchema = z.string().trim().max(1000);

export const localizedTextSchema = z
  .object({
    en: textSchema.min(1),
    es: textSchema.optional(),
    'pt-BR': textSchema.optional(),
    ja: textSchema.optional(),
  })
  .meta({ id: 'LocalizedText' });

/** The id of a content record, a species, a form or a move. */
export const identifierSchema = z.string().regex(/^[a-z0-9][a-z0-9_-]{0,99}$/);

export const instantSchema = z.iso.datetime();

export const speciesReferenceSchema = z.object({
  speciesId: identifierSchema,
  form: identifierSchema,
});
