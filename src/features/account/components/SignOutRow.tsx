import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, showToast } from '../../../components/ui';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { SignOutSheet } from '../../sync';
import { signOut } from '../utils/signOut';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const services = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmSignOut() {
    await signOut(services).catch(services.crashReporter.reportError);
    showToast({ message: t('signOut.done') });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={LogOut} tone={useTheme().tones.neutral} />}
        title={t('signOut.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <SignOutSheet
        isOpen={isSheetOpen}
        title={t('signOut.question')}
        onSignOut={confirmSignOut}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
