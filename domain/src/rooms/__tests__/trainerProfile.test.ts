import {
  formatTrainerCode,
  isTrainerCode,
  isTrainerName,
  normalizeTrainerText,
} from '../trainerProfile.ts';

test.each(['0000 1111 2222', '0000-1111-2222', '００００　１１１１　２２２２', ' 000011112222\n'])(
  'normalizes the code %j to 12 ASCII digits',
  text => {
    expect(normalizeTrainerText(text)).toBe('000011112222');
  },
);

test.each(['', '00001111222', '0000111122223', '00001111222a'])('rejects the code %j', text => {
  expect(isTrainerCode(text)).toBe(false);
});

test('accepts a name in full-width characters', () => {
  expect(isTrainerName('ＴｉｄｅＰｏｏｌ９')).toBe(true);
});

test.each(['', ' ', 'a'.repeat(16), 'Moss,Ember', '!Moss'])('rejects the name %j', text => {
  expect(isTrainerName(text)).toBe(false);
});

test('formats a code in groups of four', () => {
  expect(formatTrainerCode('000011112222')).toBe('0000 1111 2222');
});
