import snapshot from '../../data/catalog.generated.json' with { type: 'json' };
import { createCatalog, type Catalog } from './createCatalog.ts';
import type { CatalogSnapshot } from './types.ts';

let bundledCatalog: Catalog | undefined;

/** Returns the catalog that `npm run generate-catalog` wrote. The first call builds its indexes. */
export function getBundledCatalog(): Catalog {
  // A JSON import widens string literals, so the unions need an assertion.
  bundledCatalog ??= createCatalog(snapshot as CatalogSnapshot);
  return bundledCatalog;
}
