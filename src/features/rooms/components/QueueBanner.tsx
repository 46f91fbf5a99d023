import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Column, Icon, Text, Touchable } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useServices } from '../../../services';
import { createStyles, MAX_BAR_FONT_SCALE, spacing, useTheme } from '../../../theme';
import { useRaidBoss } from '../hooks/useRaidBoss';
import { useRaidState } from '../hooks/useRaidState';
import { useRaidTexts } from '../hooks/useRaidTexts';
import { isTicketActive } from '../utils/raidState';
import { getProgressStore } from '../utils/stores';

/** Leads back to the player's ticket or room, or to the reason that it ended. */
export function QueueBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().colors.onAccentFill;
  const navigation = useAppNavigation();
  const { describeStatus } = useRaidTexts();
  const { data: state, isError } = useRaidState();
  const { bossName } = useRaidBoss(state?.ticket.bossId);
  const seenTicketId = useStore(getProgressStore(useServices()), progress => progress.seenTicketId);
  if (!state || state.ticket.id === seenTicketId) {
    return null;
  }

  const { title, body } = describeStatus(state, bossName);
  const activeIcon = state.membership ? Users : Hourglass;
  const textProps = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE, style: { color } };
  return (
    <Touchable onPress={() => navigation.navigate('RaidRoom')} style={styles.banner}>
      <Icon icon={isTicketActive(state.ticket) ? activeIcon : Info} tintColor={color} />
      <Column fill>
        <Text variant="label" {...textProps}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={3} {...textProps}>
          {isError ? t('needsConnection.title') : body}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} tintColor={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    marginBottom: spacing.s,
    paddingHorizontal: 14,
    paddingVertical: spacing.section,
    borderRadius: radius.control,
    backgroundColor: colors.accentFill,
  },
}));
