import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';

const LINKS = [
  { screen: 'Terms', textKey: 'terms' },
  { screen: 'Privacy', textKey: 'privacy' },
] as const;

export function LegalLinks() {
  const { t } = useTranslation('subscription');
  const navigation = useAppNavigation();
  return (
    <Row wrap justify="center">
      {LINKS.map(({ screen, textKey }) => (
        <Touchable
          key={screen}
          role="link"
          onPress={() => navigation.navigate(screen)}
          style={styles.link}
        >
          <Text variant="caption" color="secondary" style={styles.label}>
            {t(textKey)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.s },
  label: { textDecorationLine: 'underline' },
});
