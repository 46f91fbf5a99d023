import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  bonus: { flex: 1 },
  note: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.l },
});
