import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { getBundledCatalog } from '../../../domain/src/index.ts';
import { saveScreenshotRegion } from '../../../src/features/import/utils/saveScreenshotRegion';
import {
  scanScreenshot,
  type ScannedScreenshot,
} from '../../../src/features/import/utils/scanScreenshot';
import type { TextRecognizer } from '../../../src/services/textRecognizer';
import { getSampleStats } from '../../screenshots/drawScreenshot';
import { NOT_APPRAISAL_FILE, SAMPLE_APPRAISALS } from '../../screenshots/samples';
import { createNodeTextRecognizer } from '../nodeTextRecognizer';
import { scanFiles } from '../scanFiles';
import { sharpImageProcessor as imageProcessor } from '../sharpImageProcessor';

jest.setTimeout(60_000);

const textRecognizer = createNodeTextRecognizer();
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'dexday-test-'));
const getSamplePath = (file: string) => path.join(__dirname, '../../screenshots/images', file);
const ENGLISH_PATH = getSamplePath('english.png');

afterAll(async () => {
  await textRecognizer.terminate();
  rmSync(temporaryDirectory, { recursive: true });
});

function scanFile(filePath: string, recognizer: TextRecognizer = textRecognizer) {
  const services = { imageProcessor, textRecognizer: recognizer };
  return scanScreenshot(filePath, services, getBundledCatalog());
}

async function readAppraisal(filePath: string, region = 'US') {
  return (await scanFiles([filePath], region, textRecognizer))[0]!.appraisal;
}

function writeTemporaryFile(fileName: string, content: Uint8Array): string {
  const filePath = path.join(temporaryDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

describe('reading', () => {
  it.each(SAMPLE_APPRAISALS)('reads the values of $file', async sample => {
    const { species, cp, hp } = getSampleStats(sample);
    expect(await readAppraisal(getSamplePath(sample.file), sample.region)).toMatchObject({
      speciesId: sample.speciesId,
      megaKind: species.mega?.kind ?? null,
      cp,
      hp: sample.isHpHidden ? null : hp,
      level: sample.level,
      ivs: sample.ivs,
      caughtDate: sample.caughtDate,
      isLucky: sample.isLucky ?? false,
    });
  });

  it('reads a padded and recompressed copy', async () => {
    const padding = { top: 90, bottom: 140, left: 260, right: 200 };
    const copy = await sharp(ENGLISH_PATH)
      .resize(640)
      .extend(padding)
      .jpeg({ quality: 70 })
      .toBuffer();
    expect((await readAppraisal(writeTemporaryFile('padded.jpg', copy)))?.unreadFields).toEqual([]);
  });

  it('does not take the visible digits of a partly covered CP for the whole number', async () => {
    const create = { width: 42, height: 70, channels: 3, background: '#27405e' } as const;
    const copy = await sharp(getSamplePath('hidden-hp.png'))
      .composite([{ input: { create }, left: 332, top: 92 }])
      .toBuffer();
    const { evidence } = (await scanFile(
      writeTemporaryFile('covered.png', copy),
    )) as ScannedScreenshot;
    expect(evidence.cpReadings).toEqual([407]);
  });

  it('applies the EXIF orientation', async () => {
    const copy = await sharp(ENGLISH_PATH)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect((await readAppraisal(writeTemporaryFile('rotated.jpg', copy)))?.unreadFields).toEqual(
      [],
    );
  });
});

describe('failures', () => {
  it('reports a picture that is not an appraisal', async () => {
    expect(await scanFile(getSamplePath(NOT_APPRAISAL_FILE))).toMatchObject({
      code: 'not_appraisal',
    });
  });

  it('reports a truncated file as corrupt', async () => {
    const filePath = writeTemporaryFile('cut.png', readFileSync(ENGLISH_PATH).subarray(0, 2000));
    expect(await scanFile(filePath)).toMatchObject({ code: 'corrupt' });
  });

  it('refuses more than 50 megapixels without decoding', async () => {
    const create = { width: 7100, height: 7100, channels: 3, background: 'white' } as const;
    // The file is truncated, so an attempt to decode it would report it as corrupt.
    const bytes = (await sharp({ create }).png().toBuffer()).subarray(0, 20_000);
    expect(await scanFile(writeTemporaryFile('huge.png', bytes))).toMatchObject({
      code: 'too_large',
    });
  });

  it('reports an OCR error instead of rejecting', async () => {
    const failingRecognizer = { recognizeText: () => Promise.reject(new Error('unavailable')) };
    expect(await scanFile(ENGLISH_PATH, failingRecognizer)).toMatchObject({
      code: 'recognition_failed',
    });
  });
});

describe('the catch location', () => {
  it('is absent from the result', async () => {
    expect(JSON.stringify(await scanFile(ENGLISH_PATH))).not.toMatch(/sampleton/i);
  });

  it('is left in no temporary crop', async () => {
    const cropPaths: string[] = [];
    await scanFile(ENGLISH_PATH, {
      recognizeText(uri, script) {
        cropPaths.push(uri);
        return textRecognizer.recognizeText(uri, script);
      },
    });
    expect(new Set(cropPaths.map(existsSync))).toEqual(new Set([false]));
  });

  it('is cropped from the kept copy of a Mega screenshot', async () => {
    const megaPath = getSamplePath('mega.png');
    const { keepRegion } = (await scanFile(megaPath)) as ScannedScreenshot;
    const copyPath = await saveScreenshotRegion(megaPath, keepRegion, imageProcessor);
    const { text } = await textRecognizer.recognizeText(copyPath, 'latin');
    await imageProcessor.deleteTemporaryImage(copyPath);
    expect(text).toContain('Charizard');
    expect(text).not.toMatch(/caught|sampleton/i);
  });

  it('is cropped from an appraisal that the player attaches by hand', async () => {
    const copyPath = await saveScreenshotRegion(
      getSamplePath('mega.png'),
      undefined,
      imageProcessor,
    );
    const { text } = await textRecognizer.recognizeText(copyPath, 'latin');
    await imageProcessor.deleteTemporaryImage(copyPath);
    expect(text).toContain('Charizard');
    expect(text).not.toMatch(/caught|sampleton/i);
  });
});
