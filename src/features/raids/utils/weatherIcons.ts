import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import type { Weather } from '../../../../domain/src';
import type { IconComponent } from '../../../components/ui';

export const WEATHER_ICONS: Record<Weather, IconComponent> = {
  clear: Sun,
  rainy: CloudRain,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  windy: Wind,
  snow: Snowflake,
  fog: CloudFog,
};
