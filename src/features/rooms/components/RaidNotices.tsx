import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { QueueTicket } from '../../../api/schema.generated';
import { Notice } from '../../../components/ui';
import { useRaidTexts } from '../hooks/useRaidTexts';

interface RaidNoticesProps {
  ticket: QueueTicket;
  isDisconnected: boolean;
}

export function RaidNotices({ ticket, isDisconnected }: RaidNoticesProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const requeueText = useRaidTexts().describeRequeue(ticket);
  return (
    <>
      {isDisconnected && (
        <Notice
          tone="danger"
          icon={WifiOff}
          message={t('common:needsConnection.title')}
          detail={t('disconnected')}
        />
      )}
      {requeueText && <Notice tone="warning" icon={RotateCcw} message={requeueText} />}
    </>
  );
}
