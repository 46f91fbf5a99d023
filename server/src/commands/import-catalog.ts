import { parseArgs } from 'node:util';
import { formatChanges } from '../catalog-import/compare-catalogs.ts';
import { planCatalogImport } from '../catalog-import/plan-catalog-import.ts';
import { readGameMaster, readNames } from '../catalog-import/read-source.ts';
import { CatalogRepository } from '../catalog/catalog.repository.ts';
import { runCommand } from './run-command.ts';

const USAGE =
  'Usage: import-catalog --game-master PATH_OR_URL --names DIRECTORY_OR_URL [--dry-run] [--allow-large-change]';

await runCommand(async database => {
  const { values } = parseArgs({
    options: {
      'game-master': { type: 'string' },
      names: { type: 'string' },
      'dry-run': { type: 'boolean', default: false },
      'allow-large-change': { type: 'boolean', default: false },
    },
  });
  if (values['game-master'] === undefined || values.names === undefined) {
    throw new Error(USAGE);
  }

  const source = {
    templates: await readGameMaster(values['game-master']),
    names: await readNames(values.names),
    // The file does not state when it was published.
    version: new Date().toISOString(),
  };
  const repository = new CatalogRepository(database);
  const current = await repository.getLatestSnapshot();
  const { snapshot, changes, problems } = planCatalogImport(
    source,
    current,
    values['allow-large-change'],
  );
  console.log(formatChanges(changes));

  if (problems.length > 0) {
    throw new Error(['The import is refused.', ...problems].join('\n'));
  }
  if (
    [changes.forms, changes.moves].every(
      ({ added, changed }) => added.length + changed.length === 0,
    )
  ) {
    console.log('The catalog is up to date.');
  } else if (values['dry-run']) {
    console.log('Dry run: nothing is stored.');
  } else {
    await repository.insertSnapshot(snapshot);
    console.log(`Stored catalog version ${snapshot.version}.`);
  }
});
