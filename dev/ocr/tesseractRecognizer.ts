// Shared by Node and the browser, so this module uses no Node or DOM API.
import type { Bbox, createWorker, Page, Worker, WorkerOptions } from 'tesseract.js';
import type { RecognizedText, TextRecognizer, TextScript } from '../../src/services/textRecognizer';

export type TesseractLanguage = 'eng' | 'jpn';

export interface TesseractRecognizer extends TextRecognizer {
  /** Stops the workers, which otherwise keep a Node process alive. */
  terminate(): Promise<void>;
}

/** Like ML Kit, one model reads every Latin-script language. */
const LANGUAGES: Record<TextScript, TesseractLanguage> = { latin: 'eng', japanese: 'jpn' };

function mapElement({ text, bbox }: { text: string; bbox: Bbox }) {
  const frame = {
    left: bbox.x0,
    top: bbox.y0,
    width: bbox.x1 - bbox.x0,
    height: bbox.y1 - bbox.y0,
  };
  return { text: text.trim(), frame };
}

/** Converts a tesseract page to ML Kit's shape, without the confidence values that ML Kit lacks. */
function mapPage(page: Page): RecognizedText {
  const blocks = (page.blocks ?? []).map(block => ({
    ...mapElement(block),
    lines: block.paragraphs
      .flatMap(paragraph => paragraph.lines)
      .map(line => ({ ...mapElement(line), elements: line.words.map(mapElement) })),
  }));
  return { text: blocks.map(block => block.text).join('\n'), blocks };
}

/** Starts one worker per script on first use. `getOptions` locates the worker and its data. */
export function createTesseractRecognizer(
  startWorker: typeof createWorker,
  getOptions: (language: TesseractLanguage) => Partial<WorkerOptions>,
): TesseractRecognizer {
  const workers = new Map<TesseractLanguage, Promise<Worker>>();

  async function startLanguageWorker(language: TesseractLanguage): Promise<Worker> {
    const worker = await startWorker(language, undefined, {
      cacheMethod: 'none',
      // The job's promise already rejects. Without a handler, tesseract.js also throws globally.
      errorHandler: () => {},
      ...getOptions(language),
    });
    // `debug_file` silences tesseract's warnings about crops that hold no text.
    await worker.setParameters({ user_defined_dpi: '300', debug_file: '/dev/null' });
    return worker;
  }

  return {
    async recognizeText(imageUri, script) {
      const language = LANGUAGES[script];
      const worker = workers.get(language) ?? startLanguageWorker(language);
      workers.set(language, worker);
      const { data } = await (await worker).recognize(imageUri, {}, { blocks: true, text: false });
      return mapPage(data);
    },
    async terminate() {
      await Promise.all([...workers.values()].map(async worker => (await worker).terminate()));
      workers.clear();
    },
  };
}
