import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { normalizeGameMaster } from '../../domain/src/gameMaster/index.ts';
import { readSpeciesNames } from '../catalog/readSpeciesNames.ts';
import { readTemplates } from '../catalog/readTemplates.ts';
import { serializeSnapshot } from '../catalog/serializeSnapshot.ts';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_FILE = 'domain/data/catalog.generated.json';
// The publication date of the pinned pogo-masterfile-types. Update the two together.
const SOURCE_VERSION = '2026-09-19T00:00:00.000Z';

const snapshot = normalizeGameMaster({
  templates: readTemplates(path.join(PROJECT_DIRECTORY, 'node_modules/pogo-masterfile-types')),
  version: SOURCE_VERSION,
  names: { species: readSpeciesNames(), moves: {} },
});
writeFileSync(path.join(PROJECT_DIRECTORY, OUTPUT_FILE), serializeSnapshot(snapshot));
console.log(
  `Wrote ${snapshot.species.length} forms and ${snapshot.moves.length} moves to ${OUTPUT_FILE}`,
);
