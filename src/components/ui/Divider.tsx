import { View } from 'react-native';
import { createStyles } from '../../theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  divider: { height: borderWidth, backgroundColor: colors.border },
}));
