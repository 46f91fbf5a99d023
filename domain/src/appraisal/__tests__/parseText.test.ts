import {
  inferDateOrder,
  parseCaughtSentence,
  parseMaxHp,
  parsePrintedDate,
  resolveCaughtDate,
  type DateOrder,
} from '../index.ts';

const TODAY = '2026-06-15';

describe('parseCaughtSentence', () => {
  it.each([
    ['This Mr. Mime was caught on 2/15/2026\naround Oslo.', 'mr.mime'],
    ['Looks like a Phony Form Sinistea! This\nSinistea was caught on 2/15/2026', 'sinistea'],
    ['Este Eevee fue atrapado el\n15/02/2026 alrededor de Vigo.', 'eevee'],
    ['Este Eevee fue capturado el 15-2-2026', 'eevee'],
    ['O Pokémon Unown foi pego em\n15.02.2026 perto de Natal.', 'unown'],
    ['この ルギア を 捕まえ た 日 と 場所 は 、20\n26/02/15、東京。', 'ルギア'],
    ['このタブンネは2026/02/15に捕まえた、場所は東京付近。', 'タブンネ'],
    ['このルギアを捕まえた日と場所は、2026702715、', 'ルギア'],
  ])('reads species and date from %j', (text, speciesText) => {
    const sentence = parseCaughtSentence(text)!;
    expect(sentence.speciesText).toBe(speciesText);
    expect(resolveCaughtDate(sentence.printedDate!, null, TODAY)).toBe('2026-02-15');
  });

  it('does not take a date from the location', () => {
    const sentence = parseCaughtSentence('This Eevee was caught around Avenida 9-7-2020.');
    expect(sentence).toEqual({ speciesText: 'eevee', printedDate: null });
  });

  it('returns null for other text', () => {
    expect(parseCaughtSentence('POWER UP 4,000')).toBeNull();
  });
});

describe('parseMaxHp', () => {
  it.each([
    ['19 / 190 HP', 190],
    ['87/87 PS', 87],
    ['PS 87 / 87', 87],
    ['177 1177 HP', 177],
  ])('reads the maximum from %j', (text, expected) => {
    expect(parseMaxHp(text)).toBe(expected);
  });

  it.each(['152 / 15', '152 / 15 HP', '2024 03/08'])('rejects %j', text => {
    expect(parseMaxHp(text)).toBeNull();
  });
});

describe('inferDateOrder', () => {
  const inferOrder = (texts: string[], region: string) =>
    inferDateOrder(texts.map(parsePrintedDate), region);

  it.each([
    ['US', 'MDY'],
    ['BR', 'DMY'],
    ['CA', null],
    ['', null],
  ])('gives region %j the order %s', (region, expected) => {
    expect(inferOrder(['3/8/2024'], region)).toBe(expected);
  });

  it('prefers an order that the batch proves', () => {
    expect(inferOrder(['3/8/2024', '30/09/2025'], 'US')).toBe('DMY');
  });

  it('gives no order to a batch that proves both', () => {
    expect(inferOrder(['9/30/2025', '30/09/2025'], 'US')).toBeNull();
  });
});

describe('resolveCaughtDate', () => {
  const resolveText = (text: string, order: DateOrder | null) =>
    resolveCaughtDate(parsePrintedDate(text)!, order, TODAY);

  it('applies the order to an ambiguous date', () => {
    expect(resolveText('3/08/2024', 'DMY')).toBe('2024-08-03');
  });

  it('needs no order when day and month are equal', () => {
    expect(resolveText('4/4/2024', null)).toBe('2024-04-04');
  });

  it('takes the only reading that is not in the future', () => {
    expect(resolveText('12/3/2026', null)).toBe('2026-03-12');
  });

  it.each(['2/30/2024', '1/15/2015', '6/16/2026'])('rejects the impossible date %s', text => {
    expect(resolveText(text, 'MDY')).toBeNull();
  });
});
