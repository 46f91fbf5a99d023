import Clock from 'lucide-react-native/icons/clock';
import { getEventStatus, type ResolvedEvent } from '../../../../domain/src';
import { HeroPill } from '../../../components/ui';
import { useEventTexts } from '../hooks/useEventTexts';

export function CountdownPill({ resolved, nowMs }: { resolved: ResolvedEvent; nowMs: number }) {
  const { describeCountdown } = useEventTexts();
  return (
    <HeroPill
      icon={Clock}
      isLive={getEventStatus(resolved, nowMs) === 'live'}
      label={describeCountdown(resolved, nowMs)}
    />
  );
}
