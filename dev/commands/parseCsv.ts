import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { getBundledCatalog } from '../../domain/src/index.ts';
import { assertCsvSize, CsvError, readCsv, type DateOrder } from '../../src/features/csv/utils';

const USAGE = 'Usage: npm run parse-csv -- [--date-order month_first|day_first] FILE';
const DATE_ORDERS: DateOrder[] = ['month_first', 'day_first'];

function parseArguments() {
  const { values, positionals } = parseArgs({
    options: { 'date-order': { type: 'string' } },
    allowPositionals: true,
  });
  const dateOrder = DATE_ORDERS.find(order => order === values['date-order']);
  if (positionals.length !== 1 || dateOrder !== values['date-order']) {
    throw new Error(USAGE);
  }
  return { filePath: positionals[0]!, dateOrder };
}

async function printCreatures(): Promise<void> {
  const { filePath, dateOrder } = parseArguments();
  assertCsvSize(statSync(filePath).size);
  const catalog = getBundledCatalog();
  const contents = await readCsv(readFileSync(filePath, 'utf8'), catalog, { dateOrder });

  for (const { values } of contents.creatures) {
    const { form, cp, level, ivAtk, ivDef, ivSta, status, caughtDate } = values;
    const dex = catalog.listForms(values.speciesId)[0]?.dex ?? null;
    console.log(JSON.stringify({ dex, form, cp, level, ivAtk, ivDef, ivSta, status, caughtDate }));
  }
  for (const { line, ...reason } of contents.skipped) {
    console.error(`line ${line}: skipped ${JSON.stringify(reason)}`);
  }
  for (const { line, column, value } of contents.ignoredValues) {
    console.error(`line ${line}: ${column} ${JSON.stringify(value)} was read as unknown`);
  }
}

printCreatures().catch((error: Error) => {
  console.error(error.message);
  if (error instanceof CsvError && error.problem.code === 'ambiguous_dates') {
    console.error(`The day and month could be in either order. ${USAGE}`);
  }
  process.exitCode = 1;
});
