import { createStyles, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  heroSkeleton: { gap: spacing.m, paddingHorizontal: spacing.l, paddingVertical: spacing.m },
}));
