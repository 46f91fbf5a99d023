import { en } from './en';
import { es } from './es';
import { ja } from './ja';
import { ptBr } from './ptBr';

export const guidesLocales = { en, es, 'pt-BR': ptBr, ja };
