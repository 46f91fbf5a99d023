import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { IconComponent } from '../../../components/ui';
import type { ToneName } from '../../../theme';
import type { SyncStatus } from '../hooks/useSyncStatus';

export const STATUS_STYLES: Record<SyncStatus, { icon: IconComponent; tone: ToneName }> = {
  signedOut: { icon: CloudOff, tone: 'neutral' },
  syncing: { icon: CloudUpload, tone: 'accent' },
  synced: { icon: CloudCheck, tone: 'success' },
  unreachable: { icon: CloudOff, tone: 'warning' },
  otherOwner: { icon: CloudAlert, tone: 'warning' },
  refused: { icon: CloudAlert, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'danger' },
};
