import { assertCsvSize, MAX_CSV_ROW_COUNT, readCsv } from '..';
import { catalog, createPokeGenieCsv, readValues } from './csvFixtures';

const CSV = createPokeGenieCsv(
  {},
  { 'Catch Date': '6/2/2023', 'Level Min': 39.5, 'Level Max': 39.5 },
);
const HEADER = createPokeGenieCsv();
const createLargeCsv = (rowCount: number) =>
  createPokeGenieCsv(...Array.from({ length: rowCount }, () => ({ Name: '"Chari\nzard"' })));

describe('a file saved by a spreadsheet', () => {
  it.each([
    ['a BOM', '\ufeff' + CSV],
    ['CRLF', CSV.replace(/\n/g, '\r\n')],
    ['CR', CSV.replace(/\n/g, '\r')],
    ['tabs', CSV.replace(/,/g, '\t')],
    ['semicolons and decimal commas', CSV.replace(/,/g, ';').replace(/\./g, ',')],
    ['a thousands separator', CSV.replace(/2889/g, '"2,889"')],
    ['full-width digits', CSV.replace(/158/g, '１５８')],
    ['an upper-case header', CSV.replace(HEADER, HEADER.toUpperCase())],
    ['empty rows', CSV.replace(/\n/g, '\n,,,\n\n')],
    ['a title row', 'My collection,,\n\n' + CSV],
    ['day-first dates', CSV.replace('5/21/2024', '21.05.2024').replace('6/2/2023', '02.06.23')],
    ['ISO dates', CSV.replace('5/21/2024', '2024-05-21 00:00').replace('6/2/2023', '2023/6/2')],
    ['month names', CSV.replace('5/21/2024', '21-May-24').replace('6/2/2023', '"June 2, 2023"')],
    ['serial dates', CSV.replace('5/21/2024', '45433').replace('6/2/2023', '45079')],
  ])('gives the same creatures with %s', async (_, text) => {
    expect(await readValues(text)).toEqual(await readValues(CSV));
  });
});

describe('an unusable file', () => {
  it.each([
    [{ code: 'empty_file' }, ''],
    [{ code: 'empty_file' }, HEADER],
    [{ code: 'unknown_format' }, 'date,amount\n2024-01-01,5\n'],
    [{ code: 'invalid_encoding' }, Buffer.from(CSV, 'utf16le').toString()],
    [{ code: 'missing_columns', columns: 'CP' }, CSV.replace('CP', 'Power')],
    [{ code: 'duplicate_column', column: 'CP' }, CSV.replace('Index', 'cp')],
    [{ code: 'invalid_quotes', line: 3 }, createPokeGenieCsv({}, { Name: '"Charizard' }, {})],
    [
      { code: 'ambiguous_dates', line: 2, value: '1/2/2024' },
      createPokeGenieCsv({ 'Catch Date': '1/2/2024' }),
    ],
    [
      { code: 'mixed_date_orders', monthFirstLine: 2, dayFirstLine: 3 },
      createPokeGenieCsv({}, { 'Catch Date': '21/5/2024' }),
    ],
    [{ code: 'too_many_rows', maxRowCount: 50_000 }, HEADER + 'x\n'.repeat(MAX_CSV_ROW_COUNT + 1)],
  ])('is refused with %j', async (problem, text) => {
    await expect(readCsv(text, catalog)).rejects.toMatchObject({ problem });
  });

  it('is refused by size above 25 MB', () => {
    expect(() => assertCsvSize(25 * 1024 * 1024 + 1)).toThrow('file_too_large');
  });
});

it('does not count empty rows against the row limit', async () => {
  expect(await readValues(CSV + ',,\n'.repeat(MAX_CSV_ROW_COUNT))).toHaveLength(2);
});

it('reads ambiguous dates in the given order', async () => {
  const text = createPokeGenieCsv({ 'Catch Date': '1/2/2024' });
  const { creatures } = await readCsv(text, catalog, { dateOrder: 'day_first' });
  expect(creatures[0].values.caughtDate).toBe('2024-02-01');
});

describe('a file of many chunks', () => {
  const text = createLargeCsv(1500);

  it('yields each row once with its line number', async () => {
    const { creatures } = await readCsv(text, catalog);
    const expectedLines = Array.from({ length: 1500 }, (_, index) => 2 + index * 2);
    expect(creatures.map(({ line }) => line)).toEqual(expectedLines);
  });

  it('reports progress that rises to 1', async () => {
    const fractions: number[] = [];
    await readCsv(text, catalog, { onProgress: fraction => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops when the signal is aborted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(readCsv(text, catalog, options)).rejects.toMatchObject({
      problem: { code: 'cancelled' },
    });
  });
});
