import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Swords from 'lucide-react-native/icons/swords';
import type { IconComponent } from '../components/ui';
import type { ScreenName, TabName } from './types';

export const TABS: Record<TabName, { rootScreen: ScreenName; icon: IconComponent }> = {
  events: { rootScreen: 'Events', icon: CalendarDays },
  raids: { rootScreen: 'Raids', icon: Swords },
  collection: { rootScreen: 'Collection', icon: LayoutGrid },
  guides: { rootScreen: 'Guides', icon: BookOpen },
  settings: { rootScreen: 'Settings', icon: Settings },
};

export const TAB_NAMES = Object.keys(TABS) as TabName[];
