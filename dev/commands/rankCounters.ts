import { getBundledCatalog, isRaidTier, RAID_TIERS, rankCounters } from '../../domain/src/index.ts';

function printCounters(commandArguments: string[]): void {
  const [speciesId, form, tier] = commandArguments;
  if (!speciesId || !form || !tier || commandArguments.length > 3) {
    throw new RangeError('Usage: npm run rank-counters -- SPECIES_ID FORM TIER');
  }
  if (!isRaidTier(tier)) {
    throw new RangeError(`TIER must be one of ${RAID_TIERS.join(', ')}, received "${tier}"`);
  }
  const catalog = getBundledCatalog();
  const boss = { speciesId, form, tier, shadow: false, moves: [] };
  const lines = rankCounters(catalog, boss).map(counter => {
    const { shadow, fast, charged, score, hiddenPowerType, maxBattle } = counter;
    const dex = catalog.findSpecies(counter)?.dex;
    const row = { dex, form: counter.form, shadow, fast, charged, score };
    return JSON.stringify({ ...row, hiddenPowerType, ...maxBattle });
  });
  console.log(lines.join('\n'));
}

try {
  printCounters(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof RangeError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
