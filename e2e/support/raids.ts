/** A collection with picks for Rayquaza and for Max Battles, and a Treecko to evolve. */
export const RAID_COLLECTION = [
  {
    speciesId: 'mamoswine',
    level: 40,
    status: ['shadow'],
    fast: 'powder_snow',
    charged: ['avalanche'],
  },
  { speciesId: 'mamoswine', level: 35, fast: 'mud_slap', charged: ['avalanche'] },
  { speciesId: 'kyurem', form: 'white', level: 25, fast: null, charged: [] },
  { speciesId: 'weavile', level: 38, fast: 'ice_shard', charged: ['avalanche'] },
  { speciesId: 'glaceon', level: 33, fast: null, charged: [] },
  { speciesId: 'dragonite', level: 40, fast: 'dragon_tail', charged: ['outrage'] },
  {
    speciesId: 'machamp',
    level: 35,
    status: ['gigantamax'],
    fast: 'counter',
    charged: ['dynamic_punch'],
  },
  { speciesId: 'metagross', level: 31, status: ['dynamax'], fast: null, charged: [] },
  { speciesId: 'blissey', level: 30, status: ['dynamax'], fast: null, charged: [] },
  { speciesId: 'treecko', level: 20, ivAtk: 15, ivDef: 13, ivSta: 13 },
  { speciesId: 'treecko', level: 12, ivAtk: 4, ivDef: 9, ivSta: 11 },
];

/** Scrolls the heading `text` to just below the header. */
export async function scrollToHeading(page, text: string) {
  await page
    .getByRole('heading', { name: text, exact: true })
    .last()
    .evaluate(heading => {
      heading.style.scrollMarginTop = '112px';
      heading.scrollIntoView({ block: 'start' });
    });
}
