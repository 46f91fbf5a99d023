import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  preferences: 'Preferências',
  language: {
    title: 'Idioma',
    system: 'O mesmo do celular',
  },
  theme: {
    title: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
  },
  disclaimer: {
    title: 'Aviso legal',
    text: 'O Dexday é um app não oficial feito por fãs. Não é afiliado nem endossado pelos criadores ou donos de Pokémon GO. Os detalhes dos eventos podem mudar a critério da operadora do jogo.',
  },
};
