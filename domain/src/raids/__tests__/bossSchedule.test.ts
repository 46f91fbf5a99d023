import { groupBosses, isBossActive, resolveBosses } from '../index.ts';
import { buildBoss } from './fixtures.ts';

const localBoss = buildBoss('rayquaza', '5', {
  activeFrom: '2027-01-13T06:00:00Z',
  activeTo: '2027-01-19T22:00:00Z',
  localTime: true,
});

describe('resolveBosses', () => {
  it('starts a local-time boss at the same wall clock in every zone', () => {
    const [boss] = resolveBosses([localBoss], 'Asia/Tokyo');
    expect(boss?.startMs).toBe(Date.parse('2027-01-13T06:00:00+09:00'));
  });

  it('starts any other boss at the same instant in every zone', () => {
    const [boss] = resolveBosses([{ ...localBoss, localTime: false }], 'Asia/Tokyo');
    expect(boss?.startMs).toBe(Date.parse('2027-01-13T06:00:00Z'));
  });
});

it.each([
  ['2027-01-13T05:59:00+14:00', false],
  ['2027-01-13T06:00:00+14:00', true],
  ['2027-01-19T21:59:00-12:00', true],
  ['2027-01-19T22:00:00-12:00', false],
])('isBossActive of a local-time boss at %s is %s', (instant, expected) => {
  expect(isBossActive(localBoss, Date.parse(instant))).toBe(expected);
});

describe('groupBosses', () => {
  const group = (bosses: (typeof localBoss)[], instant: string) =>
    groupBosses(resolveBosses(bosses, 'UTC'), Date.parse(instant));

  it('lists five-star raids first and Max Battles last', () => {
    const bosses = [buildBoss('beldum', 'max_3'), buildBoss('pikachu', '1'), localBoss];
    const { current } = group(bosses, '2027-01-16');
    expect(current.map(({ tier }) => tier)).toEqual(['5', '1', 'max_3']);
  });

  it('lists the shadows of a tier last', () => {
    const { current } = group([buildBoss('entei', '5', { shadow: true }), localBoss], '2027-01-16');
    expect(current[0]?.bosses.map(boss => boss.speciesId)).toEqual(['rayquaza', 'entei']);
  });

  it('lists a boss as upcoming before its start', () => {
    expect(group([localBoss], '2027-01-12')).toMatchObject({
      current: [],
      upcoming: [{ id: localBoss.id }],
    });
  });

  it('omits a boss that has ended', () => {
    expect(group([localBoss], '2027-01-20')).toEqual({ current: [], upcoming: [] });
  });
});
