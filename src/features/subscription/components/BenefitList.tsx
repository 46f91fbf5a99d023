import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Palette from 'lucide-react-native/icons/palette';
import Swords from 'lucide-react-native/icons/swords';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, ListRow } from '../../../components/ui';
import { useTheme } from '../../../theme';

const BENEFITS = [
  { name: 'priority', icon: Zap, type: 'electric' },
  { name: 'counters', icon: Swords, type: 'fire' },
  { name: 'villains', icon: VenetianMask, type: 'ghost' },
  { name: 'themes', icon: Palette, type: 'psychic' },
  { name: 'widgets', icon: LayoutDashboard, type: 'water' },
] as const;

export function BenefitList() {
  const { t } = useTranslation('subscription');
  const { types } = useTheme();
  return (
    <View>
      {BENEFITS.map(({ name, icon, type }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={types[type]} />}
          title={t(`benefits.${name}.title`)}
          subtitle={t(`benefits.${name}.detail`)}
        />
      ))}
    </View>
  );
}
