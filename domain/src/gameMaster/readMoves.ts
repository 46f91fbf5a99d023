import { parseType } from './parseValues.ts';
import type { MoveRecord } from './records.ts';
import type { EnumValue, GameMasterTemplate, MoveSettings } from './templates.ts';

const REGULAR_MOVE_ID = /^V(\d{4})_MOVE_(.+)$/;
const MEGA_MOVE_ID = /^VM_MOVE_TEMP_EVOLUTION_.*V(\d{4})_POKEMON_/;
// Duplicates from 2016 that no species learns, and Cramorant's automatic attack.
const IGNORED_MOVE_NAME = /_BLASTOISE$|^WRAP_|^GULP_MISSILE_/;

export interface MoveIndex {
  moves: MoveRecord[];
  /** Converts move names or numbers to catalog IDs, and omits those without a template. */
  resolveIds(references: readonly EnumValue[] | undefined): string[];
}

function parseMoveStats(settings: MoveSettings) {
  return {
    type: parseType(settings.pokemonType),
    power: settings.power ?? 0,
    energy: Math.abs(settings.energyDelta ?? 0),
    durationMs: settings.durationMs ?? 0,
  };
}

export function readMoves(templates: readonly GameMasterTemplate[]): MoveIndex {
  const movesById = new Map<string, MoveRecord>();
  const idsByReference = new Map<EnumValue, string>();
  const movesByAnimation = new Map<string, MoveRecord>();

  // The earlier template keeps the plain ID, so that a move added later never renames another.
  function addMove(move: MoveRecord, templateNumber: number, references: EnumValue[]): MoveRecord {
    const id = movesById.has(move.id) ? `${move.id}_${templateNumber}` : move.id;
    const uniqueMove = { ...move, id };
    movesById.set(id, uniqueMove);
    references.forEach(reference => idsByReference.set(reference, id));
    return uniqueMove;
  }

  // `V0013_MOVE` sorts before `VM_MOVE`, so a Mega's move is read after the move it derives from.
  const moveTemplates = templates
    .flatMap(({ templateId, data }) =>
      data.moveSettings ? [{ templateId, settings: data.moveSettings }] : [],
    )
    .sort((left, right) => (left.templateId < right.templateId ? -1 : 1));

  for (const { templateId, settings } of moveTemplates) {
    const [, moveDigits, name] = REGULAR_MOVE_ID.exec(templateId) ?? [];
    const [, dexDigits] = MEGA_MOVE_ID.exec(templateId) ?? [];
    // The animation and the type are all that links a Mega's move to its regular version.
    const animationKey = `${settings.vfxName}/${settings.pokemonType}`;
    const baseMove = movesByAnimation.get(animationKey);

    if (name && !IGNORED_MOVE_NAME.test(name)) {
      const moveNumber = Number(moveDigits);
      const id = name.replace(/_FAST$/, '').toLowerCase();
      const kind = name.endsWith('_FAST') ? 'fast' : 'charged';
      const move = addMove({ id, moveNumber, kind, ...parseMoveStats(settings) }, moveNumber, [
        name,
        moveNumber,
      ]);
      movesByAnimation.set(animationKey, baseMove ?? move);
    } else if (dexDigits && baseMove) {
      const id = `${baseMove.id}_plus`;
      const move = { ...baseMove, ...parseMoveStats(settings), id, isMegaMove: true };
      addMove(move, Number(dexDigits), [settings.movementId]);
    }
  }

  return {
    moves: [...movesById.values()],
    resolveIds: (references = []) =>
      references.flatMap(reference => idsByReference.get(reference) ?? []),
  };
}
