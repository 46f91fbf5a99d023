// The cells of a virtualized list that looks like a column of `Section`s.
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { Divider } from './Divider';
import { SectionHeader } from './Section';
import { Text } from './Text';

export function GroupHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={useStyles().header}>
      <SectionHeader title={title} detail={detail} />
    </View>
  );
}

export function GroupItem({ isLast, children }: PropsWithChildren<{ isLast: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isLast && styles.lastItem]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

/** A note on the page, below the last section. */
export function Footnote({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" color="secondary" align="center" style={useStyles().footnote}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.l,
    paddingTop: spacing.l,
    paddingBottom: spacing.xs,
    backgroundColor: colors.section,
  },
  item: { paddingHorizontal: spacing.l, backgroundColor: colors.section },
  lastItem: {
    paddingBottom: spacing.xs,
    borderBottomWidth: spacing.section,
    borderColor: colors.page,
  },
  footnote: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.l },
}));
