import Bug from 'lucide-react-native/icons/bug';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Ghost from 'lucide-react-native/icons/ghost';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Layers from 'lucide-react-native/icons/layers-2';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Orbit from 'lucide-react-native/icons/orbit';
import Skull from 'lucide-react-native/icons/skull';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { CreatureType } from '../../../domain/src';
import type { IconComponent } from '../ui';

export const TYPE_ICONS: Record<CreatureType, IconComponent> = {
  normal: CircleDot,
  fighting: HandFist,
  flying: Wind,
  poison: Skull,
  ground: Layers,
  rock: Mountain,
  bug: Bug,
  ghost: Ghost,
  steel: Hexagon,
  fire: Flame,
  water: Droplet,
  grass: Leaf,
  electric: Zap,
  psychic: Eye,
  ice: Snowflake,
  dragon: Orbit,
  dark: Moon,
  fairy: Sparkle,
};
