import type { Language } from '../../../domain/src/index.ts';

const en = {
  open: 'Open in Dexday',
  tagline: 'Events, raids and your collection, in one place.',
  missingEvent: 'This event is no longer listed. See what’s on now in the app.',
  starts: 'Starts',
  ends: 'Ends',
  localTime: '{time} local',
  unannounced: 'To be announced',
  featured: 'Featured',
  bonuses: 'Bonuses',
  ticket: 'Ticket',
  ticketNeeded: 'Ticket needed',
  sample: 'Sample content: this event is invented.',
  disclaimer:
    'Dexday is an unofficial companion. Event details may change at the game operator’s discretion.',
};

export const SHARE_TEXTS: Record<Language, typeof en> = {
  en,
  es: {
    open: 'Abrir en Dexday',
    tagline: 'Eventos, incursiones y tu colección en un solo lugar.',
    missingEvent: 'Este evento ya no está disponible. Consulta los actuales en la app.',
    starts: 'Empieza',
    ends: 'Termina',
    localTime: '{time} local',
    unannounced: 'Por anunciar',
    featured: 'Destacados',
    bonuses: 'Bonus',
    ticket: 'Entrada',
    ticketNeeded: 'Requiere entrada',
    sample: 'Contenido de ejemplo: este evento es inventado.',
    disclaimer:
      'Dexday es una app no oficial. El operador del juego puede cambiar los detalles del evento.',
  },
  'pt-BR': {
    open: 'Abrir no Dexday',
    tagline: 'Eventos, reides e sua coleção em um só lugar.',
    missingEvent: 'Este evento não está mais disponível. Veja os atuais no app.',
    starts: 'Começa',
    ends: 'Termina',
    localTime: '{time} local',
    unannounced: 'A anunciar',
    featured: 'Em destaque',
    bonuses: 'Bônus',
    ticket: 'Ingresso',
    ticketNeeded: 'Requer ingresso',
    sample: 'Conteúdo de exemplo: este evento é fictício.',
    disclaimer:
      'O Dexday é um app não oficial. A operadora do jogo pode alterar os detalhes do evento.',
  },
  ja: {
    open: 'Dexdayで開く',
    tagline: 'イベント、レイド、コレクションをひとつに。',
    missingEvent: 'このイベントは掲載されていません。開催中のイベントはアプリで確認できます。',
    starts: '開始',
    ends: '終了',
    localTime: '{time}（現地時間）',
    unannounced: '日程未定',
    featured: '注目のポケモン',
    bonuses: 'ボーナス',
    ticket: 'チケット',
    ticketNeeded: 'チケットが必要',
    sample: 'サンプルです。このイベントは架空のものです。',
    disclaimer:
      'Dexdayは非公式アプリです。イベントの内容はゲーム運営の判断で変更されることがあります。',
  },
};
