import {
  calculateCp,
  createCreature,
  listMegaForms,
  type Catalog,
  type Creature,
  type CreatureStatus,
} from '../../domain/src/index.ts';
import { createIntegerGenerator } from './createIntegerGenerator';

/** Returns the same `count` creatures on every call: all species, levels, statuses and unknowns. */
export function generateVariedCollection(catalog: Catalog, count: number): Creature[] {
  const drawInteger = createIntegerGenerator(1);
  const drawItem = <Item>(items: Item[]) => items[drawInteger(items.length)];
  const drawPercent = (percent: number) => drawInteger(100) < percent;
  const releasedSpecies = catalog.species.filter(({ isReleased, mega }) => isReleased && !mega);

  return Array.from({ length: count }, (_, index) => {
    const species = drawItem(releasedSpecies)!;
    const ivs = { ivAtk: drawInteger(16), ivDef: drawInteger(16), ivSta: drawInteger(16) };
    const level = 1 + drawInteger(99) / 2;
    const status: CreatureStatus[] = [];
    if (species.shadow?.isReleased && drawPercent(20)) {
      status.push('shadow');
    } else if (species.canDynamax && drawPercent(40)) {
      status.push(species.canGigantamax ? 'gigantamax' : 'dynamax');
    }
    const mega = drawPercent(30) ? drawItem(listMegaForms(catalog, species))?.mega : undefined;
    const charged = drawItem(species.chargedMoves);
    const values = {
      speciesId: species.id,
      form: species.form,
      cp: calculateCp(species, ivs, level),
      ...(drawPercent(90) && { ...ivs, level }),
      ...(drawPercent(50) && charged && { fast: drawItem(species.fastMoves), charged: [charged] }),
      status,
      megaForms: mega
        ? [{ kind: mega.kind, megaLevel: 1 + drawInteger(3), screenshotUri: null }]
        : [],
    };
    return createCreature(values, `creature-${index}`, 0);
  });
}
