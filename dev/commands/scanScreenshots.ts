import { parseArgs } from 'node:util';
import { APPRAISAL_FIELDS } from '../../domain/src/index.ts';
import { createNodeTextRecognizer } from '../ocr/nodeTextRecognizer';
import { flattenAppraisal, scanFiles } from '../ocr/scanFiles';

const USAGE = 'Usage: npm run scan-screenshots -- [--region US] FILE...';

async function printScans(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    options: { region: { type: 'string', default: '' } },
    allowPositionals: true,
  });
  if (filePaths.length === 0 || !/^([a-z]{2})?$/i.test(values.region)) {
    throw new Error(USAGE);
  }

  const textRecognizer = createNodeTextRecognizer();
  const outcomes = await scanFiles(filePaths, values.region, textRecognizer);
  await textRecognizer.terminate();
  outcomes.forEach(({ appraisal, failureCode }, index) => {
    const record = {
      file: filePaths[index],
      ...flattenAppraisal(appraisal),
      unreadFields: appraisal?.unreadFields ?? APPRAISAL_FIELDS,
      error: failureCode ?? undefined,
    };
    console.log(JSON.stringify(record));
  });
}

printScans().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
