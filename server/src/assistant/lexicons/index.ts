import type { Language } from '../../../../domain/src/index.ts';
import { en } from './en.ts';
import { es } from './es.ts';
import { ja } from './ja.ts';
import type { Lexicon } from './lexicon.ts';
import { ptBr } from './pt-br.ts';

export const LEXICONS: Record<Language, Lexicon> = { en, es, 'pt-BR': ptBr, ja };
