import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { SelectedWeek } from '../hooks/useSelectedWeek';

export function WeekSwitcher({ week, label }: { week: SelectedWeek; label: string }) {
  const { t } = useTranslation('events');
  return (
    <Row style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        size={20}
        color="secondary"
        label={t('previousWeek')}
        isDisabled={!week.hasPrevious}
        onPress={week.selectPrevious}
      />
      <Text variant="section" align="center" aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        size={20}
        color="secondary"
        label={t('nextWeek')}
        isDisabled={!week.hasNext}
        onPress={week.selectNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.section, marginVertical: -spacing.section },
  label: { flex: 1 },
});
