import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TYPE_ICONS } from '../../../../components/creature';
import { Button, EmptyState, Icon } from '../../../../components/ui';
import { createStyles, spacing, useTheme } from '../../../../theme';
import type { AddActions } from './AddMenu';

function ScanIllustration() {
  const styles = useStyles();
  const { colors, types } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.card, styles.grassCard]}>
        <Icon icon={TYPE_ICONS.grass} size={28} tintColor={types.grass.strong} />
      </View>
      <View style={[styles.card, styles.fireCard]}>
        <Icon icon={TYPE_ICONS.fire} size={28} tintColor={types.fire.strong} />
      </View>
      <View style={[styles.card, styles.scanCard]}>
        <Icon icon={ScanLine} size={46} tintColor={colors.onAccentFill} />
      </View>
    </View>
  );
}

export function EmptyCollection({ onImportScreenshots, onAddManually, onImportCsv }: AddActions) {
  const { t } = useTranslation('collection');
  return (
    <EmptyState
      icon={ScanLine}
      illustration={<ScanIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button icon={Images} label={t('add.screenshots')} onPress={onImportScreenshots} />
      <Button variant="secondary" icon={Plus} label={t('empty.add')} onPress={onAddManually} />
      <Button variant="text" isCompact label={t('empty.importCsv')} onPress={onImportCsv} />
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors, types, radius }) => ({
  illustration: { width: 250, height: 144, alignItems: 'center', marginBottom: spacing.l },
  card: {
    position: 'absolute',
    top: 18,
    width: 88,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  grassCard: { left: 6, backgroundColor: types.grass.tint, transform: [{ rotate: '-12deg' }] },
  fireCard: { right: 6, backgroundColor: types.fire.tint, transform: [{ rotate: '12deg' }] },
  scanCard: {
    top: 0,
    width: 104,
    height: 140,
    borderWidth: 4,
    borderRadius: radius.hero,
    borderColor: colors.section,
    backgroundColor: colors.accentFill,
  },
}));
