import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, HeroBackground, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useIsDetailOpen } from '../../../navigation/OpenDetailContext';
import { useAppNavigation } from '../../../navigation/types';
import { createStyles, spacing, useTheme } from '../../../theme';

export function AssistantCard() {
  const { t } = useTranslation('guides');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOpen = useIsDetailOpen('Assistant');
  return (
    <Touchable
      onPress={() => navigation.navigate('Assistant', {})}
      style={[styles.card, isOpen && styles.openCard]}
    >
      <HeroBackground gradient={useTheme().accentGradient} ringInset={60} />
      <Row>
        <Column fill gap="xs">
          <Text variant="figure" color="onHero">
            {t('assistant.title')}
          </Text>
          <Text variant="secondary" color="onHero">
            {t('assistant.subtitle')}
          </Text>
        </Column>
        <Icon icon={MessageCircleQuestion} size={52} color="onHero" />
      </Row>
      <View style={styles.prompt}>
        <Text color="secondary">{t('assistant.prompt')}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, radius }) => ({
  card: { gap: spacing.l, padding: spacing.l, borderRadius: radius.hero, overflow: 'hidden' },
  openCard: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: 2,
    outlineColor: tones.accent.strong,
  },
  prompt: {
    paddingHorizontal: 14,
    paddingVertical: spacing.m,
    borderRadius: radius.control,
    backgroundColor: colors.section,
  },
}));
