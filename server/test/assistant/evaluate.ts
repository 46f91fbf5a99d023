import { readFileSync } from 'node:fs';
import { getBundledCatalog, getLocalizedText, getSpeciesName } from '../../../domain/src/index.ts';
import { EXPECTATIONS } from './expectations.ts';

/** Reads lines of `expectation | question`. Earlier questions of a conversation end with `>>`. */
export function readQuestions(setName: string, language: string) {
  const text = readFileSync(
    new URL(`questions/${setName}.${language}.txt`, import.meta.url),
    'utf8',
  );
  return text
    .trim()
    .split('\n')
    .map(line => {
      const [expectation, conversation] = line.split(' | ');
      return { expectation, conversation };
    });
}

function resolveText(check: string, language): string {
  const catalog = getBundledCatalog();
  const [kind, id, form = 'normal'] = check.split(':');
  switch (kind) {
    case 'species':
      return getSpeciesName(catalog.findSpecies({ speciesId: id, form }), language);
    case 'move':
      return getLocalizedText(catalog.findMove(id).name, language);
    case 'type':
      return getLocalizedText(catalog.typeNames[id], language);
    case 'weather':
      return getLocalizedText(catalog.weatherNames[id], language);
    default:
      return check;
  }
}

function passesCheck(check: string, reply, language): boolean {
  if (check.startsWith('!')) {
    return !passesCheck(check.slice(1), reply, language);
  }
  return check.startsWith('@')
    ? reply.recordIds.includes(check.slice(1))
    : reply.answer.includes(resolveText(check, language));
}

/** `missed` is an unsure reply to an answerable question, and `wrong` is a confident wrong one. */
export function gradeReply(expectation: string, reply, language): 'right' | 'missed' | 'wrong' {
  if (expectation === 'unsure' || expectation === 'choices') {
    const offersChoices = reply.suggestions.some(({ label, question }) => label !== question);
    return !reply.isUnsure
      ? 'wrong'
      : offersChoices || expectation === 'unsure'
        ? 'right'
        : 'missed';
  }
  if (reply.isUnsure) {
    return 'missed';
  }
  return EXPECTATIONS[expectation].every(check => passesCheck(check, reply, language))
    ? 'right'
    : 'wrong';
}
