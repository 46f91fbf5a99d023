import {
  getAgreedReading,
  hasLuckyLabel,
  identifySpecies,
  matchSpeciesName,
  mergeSpeciesMatches,
  parseCaughtSentence,
  parseLabeledCp,
  parseMaxHp,
  solveStats,
  type AppraisalEvidence,
  type AppraisalLayout,
  type Catalog,
  type Ivs,
  type PrintedDate,
  type SpeciesMatch,
} from '../../../../domain/src/index.ts';
import type { TextScript } from '../../../services/textRecognizer';
import type { CpReading, RegionReader } from './regionReader';

export interface EvidenceSource {
  reader: RegionReader;
  layout: AppraisalLayout;
  catalog: Catalog;
}

export interface BubbleReading {
  script: TextScript;
  species: SpeciesMatch;
  printedDate: PrintedDate | null;
}

// OCR gives no confidence, so each field is read at several scales and the results are compared.
// The scales are screen widths in pixels.
const BUBBLE_SCALES = [900, 1250, 700, 1050];
const HP_SCALES = [2000, 1400, 2700];
const LABEL_SCALES = [1200, 1800];
const CP_SCALE = 800;
const CP_THRESHOLDS = [220, 238, 195, 248, 170, 230, 208];
const SCRIPTS: TextScript[] = ['latin', 'japanese'];

/** Returns null when no caught sentence is legible. The recognized text never leaves here. */
export async function readBubble(source: EvidenceSource): Promise<BubbleReading | null> {
  const { reader, layout, catalog } = source;
  const matches: SpeciesMatch[] = [];
  const dates: PrintedDate[] = [];
  let matchedScript: TextScript | undefined;
  for (const scale of BUBBLE_SCALES) {
    for (const script of matchedScript ? [matchedScript] : SCRIPTS) {
      const sentence = parseCaughtSentence(
        await reader.readText(layout.regions.bubble, scale, script),
      );
      if (sentence) {
        matchedScript = script;
        matches.push(matchSpeciesName(sentence.speciesText, catalog));
        dates.push(...(sentence.printedDate ? [sentence.printedDate] : []));
        break;
      }
    }
    const isComplete = mergeSpeciesMatches(matches).isExact && getAgreedReading(dates) !== null;
    if (isComplete || (!matchedScript && scale !== BUBBLE_SCALES[0])) {
      break;
    }
  }
  return matchedScript
    ? {
        script: matchedScript,
        species: mergeSpeciesMatches(matches),
        printedDate: getAgreedReading(dates),
      }
    : null;
}

/** The title can be a nickname, even another species' name, so it is never an exact match. */
async function readTitle({ reader, layout, catalog }: EvidenceSource): Promise<SpeciesMatch> {
  const speciesIds: string[] = [];
  for (const script of SCRIPTS) {
    const text = await reader.readText(layout.regions.title, LABEL_SCALES[0]!, script);
    speciesIds.push(
      ...text.split('\n').flatMap(line => matchSpeciesName(line, catalog).speciesIds),
    );
    if (speciesIds.length > 0) {
      break;
    }
  }
  return { speciesIds: [...new Set(speciesIds)], isExact: false };
}

async function readLucky({ reader, layout }: EvidenceSource, scripts: TextScript[]) {
  for (const scale of layout.hasLuckyColor ? LABEL_SCALES : []) {
    for (const script of scripts) {
      if (hasLuckyLabel(await reader.readText(layout.regions.lucky, scale, script))) {
        return true;
      }
    }
  }
  return false;
}

/** Reads the unprocessed crop, in which a hidden digit cannot be detected. */
async function readLabeledCp({ reader, layout }: EvidenceSource): Promise<CpReading | null> {
  const cp = parseLabeledCp(await reader.readText(layout.regions.cp, CP_SCALE, 'latin'));
  return cp === null ? null : { cp, isComplete: false };
}

function isVerified(evidence: AppraisalEvidence, catalog: Catalog): boolean {
  const speciesId = identifySpecies(evidence, catalog);
  return speciesId !== null && solveStats(catalog.listForms(speciesId), evidence).isVerified;
}

/** Reads the remaining fields, and stops reading CP as soon as the formulas confirm a value. */
export async function readEvidence(
  source: EvidenceSource,
  bubble: BubbleReading | null,
  ivs: Ivs | null,
): Promise<AppraisalEvidence> {
  const { reader, layout, catalog } = source;
  const evidence: AppraisalEvidence = {
    species: bubble?.species.speciesIds.length ? bubble.species : await readTitle(source),
    printedDate: bubble?.printedDate ?? null,
    isLucky: await readLucky(source, bubble ? [bubble.script] : SCRIPTS),
    ivs,
    cpReadings: [],
    hpReadings: [],
  };

  for (const scale of HP_SCALES) {
    const hp = parseMaxHp(await reader.readText(layout.regions.hp, scale, 'latin'));
    evidence.hpReadings.push(...(hp === null ? [] : [hp]));
    if (getAgreedReading(evidence.hpReadings) !== null) {
      break;
    }
  }

  const cpAttempts = [
    ...CP_THRESHOLDS.map(threshold => () => reader.readCpDigits(threshold)),
    () => readLabeledCp(source),
  ];
  const incompleteCps = new Set<number>();
  for (const readCp of cpAttempts) {
    const reading = await readCp();
    // A partly hidden number repeats in every rendering, so its repeats confirm nothing.
    if (reading && (reading.isComplete || !incompleteCps.has(reading.cp))) {
      evidence.cpReadings.push(reading.cp);
    }
    if (reading && !reading.isComplete) {
      incompleteCps.add(reading.cp);
    }
    if (isVerified(evidence, catalog)) {
      break;
    }
  }
  return evidence;
}
