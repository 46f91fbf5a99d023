// Needs the Liberation Sans and Noto Sans CJK fonts. The output is committed, so tests do not.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { ScreenshotLabel } from '../ocr/scoreScreenshots';
import { drawAppraisal, drawLandscape, getSampleStats } from './drawScreenshot';
import { NOT_APPRAISAL_FILE, SAMPLE_APPRAISALS, type SampleAppraisal } from './samples';

const OUTPUT_DIRECTORY = path.join(__dirname, 'images');
const OUTPUT_WIDTH = 828;

async function writeImage(svg: string, fileName: string): Promise<void> {
  await sharp(Buffer.from(svg))
    .resize(OUTPUT_WIDTH)
    .png({ palette: true, dither: 0 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

function createLabel(sample: SampleAppraisal): ScreenshotLabel {
  const { file, language, region, level, ivs, caughtDate } = sample;
  const { species, cp, hp } = getSampleStats(sample);
  return {
    file,
    kind: 'appraisal',
    language,
    region,
    dex: species.dex,
    cp,
    hp: sample.isHpHidden ? null : hp,
    level,
    ...ivs,
    caughtDate,
    status: sample.isLucky ? ['lucky'] : [],
    megaKind: species.mega?.kind,
  };
}

async function generateSamples(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const sample of SAMPLE_APPRAISALS) {
    await writeImage(drawAppraisal(sample), sample.file);
  }
  await writeImage(drawLandscape(), NOT_APPRAISAL_FILE);
  const images: ScreenshotLabel[] = [
    ...SAMPLE_APPRAISALS.map(createLabel),
    { file: NOT_APPRAISAL_FILE, kind: 'other', language: 'en', region: 'US' },
  ];
  const labelPath = path.join(OUTPUT_DIRECTORY, 'labels.json');
  writeFileSync(labelPath, `${JSON.stringify({ images }, null, 2)}\n`);
}

void generateSamples();
