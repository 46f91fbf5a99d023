import { Alert, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { RequestError } from '../api/client.ts';

/** Splits a path such as `events.3.name.en`, and finds the id of that record in `file`. */
function describePath(path: string, file: Record<string, { id?: unknown }[]> | null) {
  const [resource = '', index, ...fieldPath] = path.split('.');
  if (index === undefined) {
    return { record: 'File', field: resource };
  }
  const id = file?.[resource]?.[Number(index)]?.id;
  const position = `${resource} #${Number(index) + 1}`;
  return {
    record: typeof id === 'string' ? `${position} (${id})` : position,
    field: fieldPath.join('.'),
  };
}

/** `text` is the content of the file whose import failed with `error`. */
export function ImportFailure({ error, text }: { error: Error; text: string }) {
  if (!(error instanceof RequestError)) {
    return <Alert severity="error">This file is not valid JSON. {error.message}</Alert>;
  }
  if (error.fields.length === 0) {
    return <Alert severity="error">{error.message}</Alert>;
  }
  const file = JSON.parse(text);
  return (
    <>
      <Alert severity="error">Nothing was imported. Correct the file and choose it again.</Alert>
      <Table size="small">
        <TableHead>
          <TableRow>
            <TableCell>Record</TableCell>
            <TableCell>Field</TableCell>
            <TableCell>Problem</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {error.fields.map(({ path, message }) => {
            const { record, field } = describePath(path, file);
            return (
              <TableRow key={path + message}>
                <TableCell>{record}</TableCell>
                <TableCell>{field}</TableCell>
                <TableCell>{message}</TableCell>
              </TableRow>
            );
          })}
        </TableBody>
      </Table>
    </>
  );
}
