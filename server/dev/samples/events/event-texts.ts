import { createText } from '../sample-text.ts';

export const NAMES = {
  community: createText(
    '{value} Community Day',
    'Día de la Comunidad de {value}',
    'Dia Comunitário de {value}',
    '{value}のコミュニティ・デイ',
  ),
  raid_hour: createText(
    '{value} Raid Hour',
    'Hora de incursiones de {value}',
    'Hora de Reides de {value}',
    '{value}のレイドアワー',
  ),
  spotlight: createText(
    '{value} Spotlight Hour',
    'Hora destacada de {value}',
    'Hora do Holofote de {value}',
    '{value}のスポットライトアワー',
  ),
  raid_day: createText(
    '{value} Raid Day',
    'Día de incursiones de {value}',
    'Dia de Reides de {value}',
    '{value}のレイド・デイ',
  ),
  raid_rotation: createText(
    '{value} raids',
    'Incursiones de {value}',
    'Reides de {value}',
    '{value}のレイドバトル',
  ),
  max_battle: createText(
    '{value} Max Monday',
    'Lunes Max de {value}',
    'Segunda Max de {value}',
    '{value}のマックスマンデー',
  ),
  research: createText(
    'On the trail of {value}',
    'Tras la pista de {value}',
    'No rastro de {value}',
    '{value}の足あとを追え',
  ),
};

export const LEAGUE_NAMES = [
  createText('Great League', 'Liga Super Ball', 'Grande Liga', 'スーパーリーグ'),
  createText('Ultra League', 'Liga Ultra Ball', 'Ultra-liga', 'ハイパーリーグ'),
  createText('Master League', 'Liga Master Ball', 'Liga Mestra', 'マスターリーグ'),
];

export const FESTIVAL_NAMES = {
  ember: createText(
    'Ember Festival',
    'Festival de las Ascuas',
    'Festival das Brasas',
    'ひのこフェスティバル',
  ),
  winter: createText('Winter Trails', 'Senderos de Invierno', 'Trilhas de Inverno', '冬の小道'),
  tide: createText('Tide Pool Days', 'Días de Marea', 'Dias de Maré', 'しおだまりの日々'),
  lantern: createText(
    'Lantern Nights',
    'Noches de Farolillos',
    'Noites das Lanternas',
    'ランタンの夜',
  ),
  garden: createText(
    'Garden Party',
    'Fiesta en el Jardín',
    'Festa no Jardim',
    'ガーデンパーティー',
  ),
  thunder: createText('Thunder Week', 'Semana del Trueno', 'Semana do Trovão', 'かみなりウィーク'),
  season: createText(
    'Season of Far Horizons',
    'Temporada Horizontes Lejanos',
    'Temporada Horizontes Distantes',
    'シーズン「はるかな地平」',
  ),
  pass: createText('Explorer Pass', 'Pase de Explorador', 'Passe do Explorador', 'たんけんパス'),
  tour: createText(
    'Harbor City Tour: two days of habitats, special research, raids and trading for ticket holders at the waterfront park and across the city',
    'Tour de Ciudad Puerto: dos días de hábitats, investigación especial, incursiones e intercambios con entrada en el parque del muelle y por toda la ciudad',
    'Tour da Cidade Portuária: dois dias de hábitats, pesquisa especial, reides e trocas com ingresso no parque da orla e por toda a cidade',
    'ハーバーシティツアー：海辺の公園と街全体で、生息地、スペシャルリサーチ、レイドバトル、交換を楽しむチケット限定の2日間',
  ),
  nextCommunityDay: createText(
    'Spring Community Day',
    'Día de la Comunidad de primavera',
    'Dia Comunitário da primavera',
    '春のコミュニティ・デイ',
  ),
  surprise: createText(
    'Surprise Takeover',
    'Invasión sorpresa',
    'Invasão surpresa',
    'サプライズ占拠',
  ),
};

export const BONUSES = {
  catchXp: createText(
    '3× XP for catching',
    'PX ×3 por captura',
    '3× PE por captura',
    '捕獲時のXPが3倍',
  ),
  catchCandy: createText(
    '2× Candy for catching',
    'Caramelos ×2 por captura',
    '2× Doces por captura',
    '捕獲時のアメが2倍',
  ),
  stardust: createText(
    '2× Stardust for catching',
    'Polvos Estelares ×2 por captura',
    '2× Poeira Estelar por captura',
    '捕獲時のほしのすなが2倍',
  ),
  lures: createText(
    'Lure Modules last 3 hours',
    'Los Módulos Cebo duran 3 horas',
    'Módulos Atrair duram 3 horas',
    'ルアーモジュールが3時間持続',
  ),
  hatch: createText(
    '½ hatch distance',
    'Mitad de distancia de eclosión',
    '½ da distância para chocar',
    'ふかに必要な距離が半分',
  ),
  raidPasses: createText(
    'Up to 5 extra Raid Passes',
    'Hasta 5 Pases de Incursión extra',
    'Até 5 Passes de Reide extras',
    'レイドパスを最大5枚追加で入手',
  ),
  moreRaids: createText(
    'More five-star raids',
    'Más incursiones de cinco estrellas',
    'Mais reides de cinco estrelas',
    '伝説レイドバトルが増加',
  ),
  powerSpots: createText(
    'Power Spots refresh more often',
    'Los Nodos Energéticos se renuevan más a menudo',
    'Pontos de Energia renovam mais vezes',
    'パワースポットの更新頻度がアップ',
  ),
  battleDust: createText(
    '4× Stardust from wins',
    'Polvos Estelares ×4 por victoria',
    '4× Poeira Estelar por vitória',
    '勝利時のほしのすなが4倍',
  ),
};

export const EVOLVE_BY = createText('Evolve by', 'Evolucionar hasta', 'Evoluir até', '進化の期限');
export const SMALL_TICKET = createText(
  'US$1.99 for the special research',
  '1,99 US$ por la investigación especial',
  'US$ 1,99 pela pesquisa especial',
  'スペシャルリサーチは1.99米ドル',
);
export const LARGE_TICKET = createText(
  'US$24.99 for one day',
  '24,99 US$ por un día',
  'US$ 24,99 por um dia',
  '1日券は24.99米ドル',
);
export const MOVED_NOTE = createText(
  'Moved two hours later.',
  'Se retrasa dos horas.',
  'Adiado em duas horas.',
  '開始が2時間遅くなりました。',
);
export const BOOSTED_NOTE = createText(
  'More common in the wild',
  'Más frecuente en estado salvaje',
  'Mais comum na natureza',
  '野生で出現しやすい',
);
