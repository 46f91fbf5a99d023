import { useTranslation } from 'react-i18next';
import { Column, IconTile, Text } from '../components/ui';
import { createStyles, spacing, useTheme } from '../theme';
import { TABS } from './tabs';
import type { TabName } from './types';

/** Fills the detail pane while nothing is open. It is muted, as the list may show an empty state. */
export function EmptyPane({ tab }: { tab: TabName }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Column fill gap="m" align="center" justify="center" style={styles.pane}>
      <IconTile icon={TABS[tab].icon} tone={tones.neutral} size={64} />
      <Text color="secondary" align="center">
        {t(`emptyPane.${tab}`)}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { padding: spacing.xxl, backgroundColor: colors.section },
}));
