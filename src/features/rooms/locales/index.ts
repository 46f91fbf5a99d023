import { en } from './en';
import { es } from './es';
import { ja } from './ja';
import { ptBr } from './ptBr';

export const roomsLocales = { en, es, 'pt-BR': ptBr, ja };
