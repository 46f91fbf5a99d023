import Binoculars from 'lucide-react-native/icons/binoculars';
import Egg from 'lucide-react-native/icons/egg';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';

/** The screen, icon and colours of each kind of guide. */
export const GUIDE_STYLES = {
  egg: { screenName: 'EggGuide', icon: Egg, colorType: 'grass' },
  research: { screenName: 'ResearchGuide', icon: Binoculars, colorType: 'electric' },
  rocket: { screenName: 'VillainGuide', icon: VenetianMask, colorType: 'poison' },
  promo: { screenName: 'PromoGuide', icon: TicketPercent, colorType: 'psychic' },
} as const;
