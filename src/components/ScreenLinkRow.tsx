import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import { useIsDetailOpen } from '../navigation/OpenDetailContext';
import type { ScreenName, StackParamList } from '../navigation/types';
import { ListRow, type ListRowProps, RowHighlight } from './ui';

type ParameterlessScreenName = {
  [Name in ScreenName]: undefined extends StackParamList[Name] ? Name : never;
}[ScreenName];

interface ScreenLinkRowProps extends Omit<ListRowProps, 'onPress'> {
  screenName: ParameterlessScreenName;
}

/** A row that opens a screen. In two panes it is highlighted while that screen is open. */
export function ScreenLinkRow({ screenName, ...rowProps }: ScreenLinkRowProps) {
  // The typed `navigate` does not accept a union of this many names.
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return (
    <RowHighlight isActive={useIsDetailOpen(screenName)}>
      <ListRow {...rowProps} onPress={() => navigation.navigate<string>(screenName)} />
    </RowHighlight>
  );
}
