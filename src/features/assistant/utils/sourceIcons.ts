import Binoculars from 'lucide-react-native/icons/binoculars';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Egg from 'lucide-react-native/icons/egg';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Swords from 'lucide-react-native/icons/swords';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import Zap from 'lucide-react-native/icons/zap';
import type { AnswerSource } from '../../../api/schema.generated';
import type { IconComponent } from '../../../components/ui';

export const SOURCE_ICONS: Record<AnswerSource['kind'], IconComponent> = {
  event: CalendarDays,
  boss: Swords,
  species: PawPrint,
  move: Zap,
  types: BookOpen,
  egg: Egg,
  research: Binoculars,
  rocket: VenetianMask,
  promo: TicketPercent,
};
