import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import {
  Icon,
  Row,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
  Text,
  Touchable,
} from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { createStyles, PREMIUM_THEME_NAMES, spacing, THEMES } from '../../../theme';
import { type ThemeChoice, useThemeChoice } from '../../../theme/useThemeChoice';
import { ThemePreview } from '../components/ThemePreview';

const FREE_CHOICES: readonly ThemeChoice[] = ['light', 'dark', 'system'];

export function ThemesScreen({ navigation }: ScreenProps<'Themes'>) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { choice, setChoice, isLocked } = useThemeChoice();

  function renderOption(option: ThemeChoice) {
    const isSelected = option === choice;
    return (
      <Touchable
        key={option}
        role="radio"
        aria-checked={isSelected}
        onPress={() => (isLocked(option) ? navigation.navigate('Paywall') : setChoice(option))}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <ThemePreview
          themes={option === 'system' ? [THEMES.light, THEMES.dark] : [THEMES[option]]}
        />
        <Row style={styles.caption}>
          <Text variant="item" style={styles.name}>
            {t(`theme.${option}`)}
          </Text>
          {isSelected && <Icon icon={CircleCheck} size={18} color="accent" isBold />}
          {isLocked(option) && (
            <Icon icon={Lock} size={16} color="secondary" label={t('theme.locked')} />
          )}
        </Row>
      </Touchable>
    );
  }

  return (
    <Screen header={<StackHeader title={t('theme.title')} />}>
      <ScreenScrollView>
        <Section>
          <Row wrap gap="section" align="stretch">
            {FREE_CHOICES.map(renderOption)}
          </Row>
        </Section>
        <Section title={t('theme.premium')}>
          <Row wrap gap="section" align="stretch">
            {PREMIUM_THEME_NAMES.map(renderOption)}
          </Row>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, tones, radius }) => ({
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.s,
    padding: 6,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.track,
  },
  selectedOption: { borderColor: tones.accent.strong },
  caption: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  name: { flex: 1 },
}));
