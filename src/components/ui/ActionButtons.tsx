import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';

interface ActionButtonsProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** The buttons of a screen's action bar. They stack when their labels do not fit on one line. */
export function ActionButtons({ primary, secondary }: ActionButtonsProps) {
  return (
    <Row wrap gap="section" align="stretch">
      {secondary && <Button variant="secondary" {...secondary} style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  primary: { flexGrow: 6, maxWidth: '100%' },
  secondary: { flexGrow: 1, maxWidth: '100%' },
});
