import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createNodeTextRecognizer } from '../ocr/nodeTextRecognizer';
import { scanFiles } from '../ocr/scanFiles';
import { labelFileSchema, scoreScreenshot, type ScreenshotScore } from '../ocr/scoreScreenshots';

const MIN_IV_RATE = 0.98;
const MIN_ALL_FIELDS_RATE = 0.9;

/** Prints a rate and returns whether it meets `minRate`. Null results do not count. */
function reportRate(name: string, results: (boolean | null)[], minRate: number): boolean {
  const totalCount = results.filter(result => result !== null).length;
  const readCount = results.filter(Boolean).length;
  const isMet = readCount >= totalCount * minRate;
  console.log(
    `${name}: ${readCount}/${totalCount} (target ${minRate * 100}%: ${isMet ? 'met' : 'NOT MET'})`,
  );
  return isMet;
}

/** Scans the screenshots of each region as one batch, as that region's phone would. */
async function scoreDirectory(directory: string): Promise<ScreenshotScore[]> {
  const labelText = readFileSync(path.join(directory, 'labels.json'), 'utf8');
  const { images } = labelFileSchema.parse(JSON.parse(labelText));
  const textRecognizer = createNodeTextRecognizer();
  const scores: ScreenshotScore[] = [];
  for (const region of new Set(images.map(label => label.region))) {
    const labels = images.filter(label => label.region === region);
    const filePaths = labels.map(label => path.join(directory, label.file));
    const outcomes = await scanFiles(filePaths, region, textRecognizer);
    labels.forEach((label, index) => {
      const outcome = outcomes[index]!;
      const score = scoreScreenshot(label, outcome);
      const notes = [
        ...score.wrongValues.map(description => `WRONG: ${description}`),
        ...(outcome.appraisal?.unreadFields.map(field => `${field} unread`) ?? [
          outcome.failureCode,
        ]),
      ];
      if (notes.length > 0) {
        console.log(`${label.file}: ${notes.join(', ')}`);
      }
      scores.push(score);
    });
  }
  await textRecognizer.terminate();
  return scores;
}

async function measureScreenshots(directory: string | undefined): Promise<void> {
  if (!directory) {
    throw new Error('Usage: npm run measure-screenshots -- DIRECTORY');
  }
  const scores = await scoreDirectory(directory);
  const wrongCount = scores.flatMap(score => score.wrongValues).length;
  console.log(`\nWrong values: ${wrongCount} in ${scores.length} images`);
  const ivResults = scores.map(score => score.hasReadIvs);
  const allFieldResults = scores.map(score => score.hasReadAllFields);
  const isIvRateMet = reportRate('IVs of settled bars', ivResults, MIN_IV_RATE);
  const isFieldRateMet = reportRate('All five fields', allFieldResults, MIN_ALL_FIELDS_RATE);
  process.exitCode = wrongCount === 0 && isIvRateMet && isFieldRateMet ? 0 : 1;
}

measureScreenshots(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
