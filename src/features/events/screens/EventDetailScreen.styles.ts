import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  bonus: { flex: 1 },
});
