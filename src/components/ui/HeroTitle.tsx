import { Text, type TextProps } from './Text';

const WORD_JOINER = '\u2060';
const KATAKANA_WORD = /[ァ-ヺー]{2,}/g;

/** Japanese may break after almost any character, and React Native has no setting against that. */
function joinKatakanaWords(text: string): string {
  return text.replace(KATAKANA_WORD, word => word.split('').join(WORD_JOINER));
}

/** The name on a hero. Its column beside the artwork is narrow, so it wraps often. */
export function HeroTitle({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text variant="title" role="heading" color="onHero" aria-label={children} {...props}>
      {joinKatakanaWords(children)}
    </Text>
  );
}
