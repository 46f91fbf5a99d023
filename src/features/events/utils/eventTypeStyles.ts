import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Castle from 'lucide-react-native/icons/castle';
import Clock from 'lucide-react-native/icons/clock';
import Maximize from 'lucide-react-native/icons/maximize-2';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Spotlight from 'lucide-react-native/icons/spotlight';
import Swords from 'lucide-react-native/icons/swords';
import Telescope from 'lucide-react-native/icons/telescope';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { CreatureType, EventType } from '../../../../domain/src';
import type { IconComponent } from '../../../components/ui';

/** The icon of each event type, and the creature type whose colours it borrows. */
export const EVENT_TYPE_STYLES: Record<
  EventType,
  { icon: IconComponent; colorType: CreatureType }
> = {
  community: { icon: Users, colorType: 'grass' },
  raid_hour: { icon: Clock, colorType: 'dragon' },
  spotlight: { icon: Spotlight, colorType: 'electric' },
  raid_day: { icon: Swords, colorType: 'fighting' },
  raid_rotation: { icon: Castle, colorType: 'ghost' },
  max_battle: { icon: Maximize, colorType: 'psychic' },
  league: { icon: Trophy, colorType: 'water' },
  research: { icon: Telescope, colorType: 'ground' },
  season: { icon: CalendarRange, colorType: 'ice' },
  other: { icon: PartyPopper, colorType: 'fire' },
};
