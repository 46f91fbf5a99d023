import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  preferences: 'Preferencias',
  language: {
    title: 'Idioma',
    system: 'El del teléfono',
  },
  theme: {
    title: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  disclaimer: {
    title: 'Aviso legal',
    text: 'Dexday es una app no oficial hecha por fans. No está afiliada a los creadores ni a los propietarios de Pokémon GO, ni cuenta con su respaldo. Los detalles de los eventos pueden cambiar a criterio del operador del juego.',
  },
};
