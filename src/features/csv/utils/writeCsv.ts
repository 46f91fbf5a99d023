import Papa from 'papaparse';
import type { Creature } from '../../../../domain/src/index.ts';
import { EXPORT_COLUMNS, TEXT_TO_ESCAPE } from './formats/dexday';
import { visitInSlices, type TaskOptions } from './taskRunner';

const NEWLINE = '\r\n';

/** Returns the Dexday export of `creatures`. The BOM makes Excel open the file as UTF-8. */
export async function writeCsv(
  creatures: readonly Creature[],
  options: TaskOptions = {},
): Promise<string> {
  const lines = [Papa.unparse([EXPORT_COLUMNS.map(([name]) => name)])];
  await visitInSlices(creatures, options, creature => {
    const cells = EXPORT_COLUMNS.map(([, getCell]) => getCell(creature));
    lines.push(Papa.unparse([cells], { escapeFormulae: TEXT_TO_ESCAPE }));
  });
  return Papa.BYTE_ORDER_MARK + lines.join(NEWLINE) + NEWLINE;
}
