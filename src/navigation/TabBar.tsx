import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createStyles, MAX_BAR_FONT_SCALE, spacing } from '../theme';
import { ROUTES } from './routes';
import { TABS } from './tabs';
import type { ScreenName, TabName } from './types';

const RAIL_WIDTH = 92;

/** A bar at the bottom, or a rail at the side of a wide layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const screenName = getFocusedRouteNameFromRoute(state.routes[state.index]!) as
    ScreenName | undefined;
  if (!isWide && screenName && !ROUTES[screenName].hasTabBar) {
    return null;
  }

  function selectTab(key: string, name: string) {
    // A stack handles this event by returning to its first screen, and a list by scrolling up.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  const style = isWide
    ? [
        styles.rail,
        {
          width: RAIL_WIDTH + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top + spacing.s,
        },
      ]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View role="tablist" style={style}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(key, name)}
            style={[styles.tab, !isWide && styles.barTab, isSelected && styles.selectedTab]}
          >
            <Icon icon={TABS[name as TabName].icon} size={22} color={color} isBold={isSelected} />
            <Text
              variant="badge"
              color={color}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t(`tabs.${name as TabName}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, borderWidth, artworkStyle }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  rail: {
    gap: spacing.s,
    borderRightWidth: borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  tab: {
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 2,
  },
  // Retro has no accent colour to mark the selection with.
  selectedTab: artworkStyle === 'retro' ? { backgroundColor: tones.accent.tint } : {},
  barTab: { flexGrow: 1, flexShrink: 1, minWidth: '16%' },
}));
