import type { Language } from '../../domain/src/index.ts';

interface GameText {
  cp: string;
  hp: string;
  lucky: string;
  barLabels: [string, string, string];
  /** Returns the lines of the speech bubble. `date` is `[year, month, day]`, zero-padded. */
  formatBubble(name: string, date: string[]): [string, string];
}

/** The appraisal screen's strings, with an invented location. */
export const GAME_TEXT: Record<Language, GameText> = {
  en: {
    cp: 'CP',
    hp: 'HP',
    lucky: 'LUCKY POKÉMON',
    barLabels: ['Attack', 'Defense', 'HP'],
    formatBubble: (name, [year, month, day]) => [
      `This ${name} was caught on ${Number(month)}/${Number(day)}/${year}`,
      'around Sampleton, Oregon.',
    ],
  },
  es: {
    cp: 'PC',
    hp: 'PS',
    lucky: 'POKÉMON CON SUERTE',
    barLabels: ['Ataque', 'Defensa', 'PS'],
    formatBubble: (name, [year, month, day]) => [
      `Este ${name} fue atrapado el`,
      `${day}/${month}/${year} alrededor de Villamuestra.`,
    ],
  },
  'pt-BR': {
    cp: 'PC',
    hp: 'PS',
    lucky: 'POKÉMON SORTUDO',
    barLabels: ['Ataque', 'Defesa', 'PS'],
    formatBubble: (name, [year, month, day]) => [
      `O Pokémon ${name} foi pego em`,
      `${day}/${month}/${year} perto de Vila Exemplo.`,
    ],
  },
  ja: {
    cp: 'CP',
    hp: 'HP',
    lucky: 'キラポケモン',
    barLabels: ['こうげき', 'ぼうぎょ', 'HP'],
    formatBubble: (name, [year, month, day]) => [
      `この${name}を捕まえた日と場所は、${year}`,
      `/${month}/${day}、見本町。`,
    ],
  },
};
