import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text, type TextColor } from './Text';

export const HEADER_BAR_HEIGHT = 52;
/** A longer title is likely to wrap, so it takes the smaller text variant. */
const MAX_SHORT_TITLE_LENGTH = 24;

interface HeaderProps {
  title: string;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
}

/** The header of a tab's first screen. Its children, such as a search field, stay in view. */
export function TabHeader({ title, actions, children }: PropsWithChildren<HeaderProps>) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.header,
        styles.tabHeader,
        Boolean(children) && styles.extendedHeader,
        { paddingTop: useSafeAreaInsets().top },
      ]}
    >
      <View role="banner" style={[styles.bar, styles.tabBar]}>
        <Text
          variant="title"
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.fill}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** Replaces the back button. */
  leading?: ReactNode;
}

export function BackButton({ color }: { color?: TextColor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('back')}
      color={color}
      onPress={() => navigation.goBack()}
    />
  );
}

export function StackHeader({ title, actions, leading }: StackHeaderProps) {
  const styles = useStyles();
  // Equal sides centre the title.
  const sideWidth = (actions ? 2 : 1) * MIN_TOUCH_SIZE;
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View role="banner" style={[styles.bar, styles.stackBar]}>
        <View style={[styles.startSide, { flexBasis: sideWidth }]}>
          {leading ?? <BackButton />}
        </View>
        <Text
          variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'item' : 'section'}
          role="heading"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.stackTitle}
        >
          {title}
        </Text>
        <View style={styles.endSide}>
          <View style={[styles.actions, { minWidth: sideWidth }]}>{actions}</View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  header: {
    borderBottomWidth: borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  tabHeader: { gap: spacing.xs, paddingHorizontal: spacing.l },
  extendedHeader: { paddingBottom: spacing.xs },
  bar: { minHeight: HEADER_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  tabBar: { marginRight: -spacing.section },
  stackBar: { paddingHorizontal: 6 },
  fill: { flex: 1 },
  // This side gives up its spare width before the title wraps.
  startSide: { flexGrow: 1, flexShrink: 1000, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  endSide: { flexGrow: 1, alignItems: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  stackTitle: { flexShrink: 1, paddingVertical: spacing.xs },
}));
