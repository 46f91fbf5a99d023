import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Secondary text or an element at the end of the header. */
  detail?: ReactNode;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" style={styles.shrink}>
        {title}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="caption" color="secondary" style={styles.shrink}>
          {detail}
        </Text>
      ) : (
        detail
      )}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface SectionProps extends Partial<SectionHeaderProps> {
  style?: StyleProp<ViewStyle>;
}

/** A full-width block on the page, with the gap that separates it from the next one. */
export function Section({
  title,
  detail,
  action,
  style,
  children,
}: PropsWithChildren<SectionProps>) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      {title !== undefined && <SectionHeader title={title} detail={detail} action={action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: {
    gap: spacing.m,
    padding: spacing.l,
    marginBottom: spacing.section,
    backgroundColor: colors.section,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
  },
  shrink: { flexShrink: 1 },
  // The padding makes a 44 dp target and the margin cancels it in the layout.
  action: { paddingVertical: 13, marginVertical: -13 },
}));
