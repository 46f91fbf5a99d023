import type { Species } from '../catalog/types.ts';
import type { FormGroup, SpeciesGroup } from './groupForms.ts';
import { EXCLUSIVE_MOVES } from './overrideTables.ts';
import type { MoveIndex } from './readMoves.ts';
import { getFormKey } from './records.ts';
import type { EnumValue } from './templates.ts';

type MovePool = Pick<Species, 'fastMoves' | 'chargedMoves' | 'eliteMoves'>;

/** A move that a form change teaches is listed only on the form that the change starts from. */
function listFormChangeMoves(species: SpeciesGroup, targetForm: EnumValue): EnumValue[] {
  return species.forms
    .flatMap(({ template }) => template.settings.formChange ?? [])
    .filter(change => change.availableForm?.includes(targetForm))
    .flatMap(change => change.moveReassignment?.cinematicMoves ?? [])
    .flatMap(reassignment => reassignment.replacementMoves ?? []);
}

export function readMovePool(
  species: SpeciesGroup,
  { form, template, variants }: FormGroup,
  moveIndex: MoveIndex,
): MovePool {
  const resolveUniqueIds = (...lists: (EnumValue[] | undefined)[]) => [
    ...new Set(lists.flatMap(list => moveIndex.resolveIds(list))),
  ];
  const { settings, sourceName } = template;

  const listedEliteMoves = resolveUniqueIds(settings.eliteQuickMove, settings.eliteCinematicMove);
  const signatureMoves = resolveUniqueIds(
    listFormChangeMoves(species, settings.form ?? sourceName),
  ).filter(moveId => !listedEliteMoves.includes(moveId));
  const fastMoves = resolveUniqueIds(settings.quickMoves);
  const chargedMoves = [
    ...new Set([...resolveUniqueIds(settings.cinematicMoves), ...signatureMoves]),
  ];

  const eventMoves = resolveUniqueIds(
    settings.nonTmCinematicMoves,
    EXCLUSIVE_MOVES[getFormKey({ id: species.id, form })],
    // Some costumes know a move that the plain form cannot learn, such as Pikachu's Fly.
    ...variants.flatMap(variant => [variant.settings.quickMoves, variant.settings.cinematicMoves]),
  );
  const eliteMoves = [...new Set([...listedEliteMoves, ...eventMoves.sort()])].filter(
    moveId => !fastMoves.includes(moveId) && !chargedMoves.includes(moveId),
  );
  return { fastMoves, chargedMoves, eliteMoves };
}
