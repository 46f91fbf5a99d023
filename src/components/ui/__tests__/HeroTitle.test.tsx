import { render, screen } from '@testing-library/react-native';
import { HeroTitle } from '../HeroTitle';

test('a word joiner separates the characters of a katakana word only', () => {
  render(<HeroTitle>キモリの日</HeroTitle>);

  expect(screen.getByText('キ\u2060モ\u2060リの日')).toBeOnTheScreen();
});

test('a screen reader gets the title without word joiners', () => {
  render(<HeroTitle>キモリの日</HeroTitle>);

  expect(screen.getByRole('heading', { name: 'キモリの日' })).toBeOnTheScreen();
});
