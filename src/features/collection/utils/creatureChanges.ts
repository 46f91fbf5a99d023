import {
  type Catalog,
  type Creature,
  type CreatureStatus,
  type MegaForm,
  type MegaKind,
  setCreatureStatus,
  updateCreature,
} from '../../../../domain/src';

/** Returns the saved record of `kind`, or that of a creature that has never taken the form. */
export function getMegaForm(creature: Creature, kind: MegaKind): MegaForm {
  const savedForm = creature.megaForms.find(megaForm => megaForm.kind === kind);
  return savedForm ?? { kind, megaLevel: 0, screenshotUri: null };
}

export function changeMegaForm(
  creature: Creature,
  kind: MegaKind,
  changes: Partial<MegaForm>,
): Pick<Creature, 'megaForms'> {
  const otherForms = creature.megaForms.filter(megaForm => megaForm.kind !== kind);
  return { megaForms: [...otherForms, { ...getMegaForm(creature, kind), ...changes }] };
}

export function haveStatus(creatures: readonly Creature[], status: CreatureStatus): boolean {
  return creatures.every(creature => creature.status.includes(status));
}

/** Removes `status` if all `creatures` have it, and otherwise adds it. Returns those that change. */
export function toggleStatus(
  catalog: Catalog,
  creatures: readonly Creature[],
  status: CreatureStatus,
  nowMs: number,
): Creature[] {
  const isEnabled = !haveStatus(creatures, status);
  return creatures
    .filter(creature => creature.status.includes(status) !== isEnabled)
    .map(creature => {
      const changes = setCreatureStatus(creature, catalog.findSpecies(creature), status, isEnabled);
      return updateCreature(creature, changes, nowMs);
    });
}
