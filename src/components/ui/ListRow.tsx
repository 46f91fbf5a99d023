import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'onLongPress'
> {
  title: string;
  /** Badges that follow the title and wrap below it. */
  titleAccessory?: ReactNode;
  subtitle?: ReactNode;
  /** Shortens a subtitle that has no break opportunity, such as an email address, in its middle. */
  isSubtitleSingleLine?: boolean;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleAccessory,
  subtitle,
  isSubtitleSingleLine,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const isDisabled = touchableProps.disabled;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="item" color={isDisabled ? 'disabled' : 'primary'} style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? (
          <Text
            variant="secondary"
            color="secondary"
            numberOfLines={isSubtitleSingleLine ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress && !isDisabled ? (
        <Icon icon={ChevronRight} size={18} color="secondary" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable {...touchableProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.section,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
});
