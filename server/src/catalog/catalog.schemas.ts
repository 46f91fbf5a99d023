import { z } from 'zod';
import {
  type CatalogSnapshot,
  CREATURE_TYPES,
  MEGA_KINDS,
  WEATHERS,
} from '../../../domain/src/index.ts';
import { instantSchema, localizedTextSchema } from '../content/content.schemas.ts';

export const creatureTypeSchema = z.enum(CREATURE_TYPES).meta({ id: 'CreatureType' });

const speciesSchema = z
  .object({
    id: z.string(),
    form: z.string(),
    dex: z.int(),
    name: localizedTextSchema,
    displayName: localizedTextSchema.optional(),
    formName: localizedTextSchema.optional(),
    types: z.array(creatureTypeSchema).min(1).max(2),
    baseAtk: z.int(),
    baseDef: z.int(),
    baseSta: z.int(),
    fastMoves: z.array(z.string()),
    chargedMoves: z.array(z.string()),
    eliteMoves: z.array(z.string()),
    familyId: z.string(),
    evolutions: z.array(z.object({ speciesId: z.string(), form: z.string(), candyCost: z.int() })),
    rarity: z.enum(['standard', 'legendary', 'mythical', 'ultra_beast']),
    isReleased: z.boolean(),
    mega: z
      .object({
        kind: z.enum(MEGA_KINDS),
        baseForm: z.string(),
        superMaxLevelBonus: z.int().nullable(),
        specialMove: z.string().nullable(),
      })
      .optional(),
    shadow: z
      .object({ shadowMove: z.string(), purifiedMove: z.string(), isReleased: z.boolean() })
      .optional(),
    canDynamax: z.boolean(),
    canGigantamax: z.boolean(),
    maxMoveType: creatureTypeSchema.optional(),
  })
  .meta({ id: 'Species' });

const moveSchema = z
  .object({
    id: z.string(),
    name: localizedTextSchema,
    type: creatureTypeSchema,
    kind: z.enum(['fast', 'charged']),
    power: z.number(),
    energy: z.number(),
    durationMs: z.number(),
  })
  .meta({ id: 'Move' });

function createNamesSchema<Key extends string>(keys: readonly Key[]) {
  const shape = Object.fromEntries(keys.map(key => [key, localizedTextSchema]));
  return z.object(shape as Record<Key, typeof localizedTextSchema>);
}

export const catalogSnapshotSchema = z
  .object({
    version: instantSchema,
    species: z.array(speciesSchema).min(1),
    moves: z.array(moveSchema).min(1),
    typeNames: createNamesSchema(CREATURE_TYPES),
    weatherNames: createNamesSchema(WEATHERS),
  })
  .meta({ id: 'CatalogSnapshot' }) satisfies z.ZodType<CatalogSnapshot>;
