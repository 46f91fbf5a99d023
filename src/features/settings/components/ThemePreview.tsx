import { View } from 'react-native';
import { CreatureArtwork, CreatureTile } from '../../../components/creature';
import { Column, HeroBackground, Row } from '../../../components/ui';
import { createStyles, spacing, type Theme, ThemeContext, useTheme } from '../../../theme';

const HERO_SPECIES = { speciesId: 'pikachu', form: 'normal' };
const ROW_SPECIES = { speciesId: 'bulbasaur', form: 'normal' };

function MiniatureScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.hero}>
        <HeroBackground gradient={useTheme().accentGradient} ringInset={-50} />
        <CreatureArtwork species={HERO_SPECIES} size={44} isOnHero />
      </View>
      <View style={styles.card}>
        <Row gap="xs">
          <CreatureTile species={ROW_SPECIES} size={28} />
          <Column fill gap="xs">
            <View style={styles.titleLine} />
            <View style={styles.detailLine} />
          </Column>
        </Row>
        <View style={styles.button} />
      </View>
    </View>
  );
}

/** Draws a small screen in each of `themes`, side by side. */
export function ThemePreview({ themes }: { themes: Theme[] }) {
  return (
    <View aria-hidden style={useStyles().frame}>
      {themes.map((theme, index) => (
        <ThemeContext key={index} value={theme}>
          <MiniatureScreen />
        </ThemeContext>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, borderWidth }) => ({
  frame: { flexDirection: 'row', borderRadius: radius.control, overflow: 'hidden' },
  screen: { flex: 1, gap: 6, padding: spacing.s, backgroundColor: colors.page },
  hero: { alignItems: 'flex-end', padding: 6, borderRadius: radius.hero / 2, overflow: 'hidden' },
  card: {
    height: 64,
    justifyContent: 'space-between',
    padding: 6,
    borderRadius: radius.card / 2,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  titleLine: { width: '70%', height: 5, borderRadius: radius.round, backgroundColor: colors.text },
  detailLine: {
    width: '90%',
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  button: { height: 14, borderRadius: radius.control / 2, backgroundColor: colors.accentFill },
}));
