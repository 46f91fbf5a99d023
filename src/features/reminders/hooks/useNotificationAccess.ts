import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useServices } from '../../../services';

/** Reads the system's notification settings, again on each return to the foreground. */
export function useNotificationAccess() {
  const { t } = useTranslation(['reminders', 'common']);
  const { push, permissions, crashReporter } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['notificationAccess'],
    queryFn: async () => ({
      isGranted: await permissions.isGranted('notifications'),
      hasExactTiming: await push.hasExactTiming(),
    }),
    networkMode: 'always',
    staleTime: 0,
  });

  /** Shows the system's prompt if it still allows one. Resolves to whether it is granted. */
  async function promptForAccess(): Promise<boolean> {
    const isGranted = await push.register().catch(crashReporter.reportError);
    await refetch();
    return Boolean(isGranted);
  }

  /** Asks for permission and explains a refusal. Resolves to whether it is granted. */
  async function requestAccess(): Promise<boolean> {
    const isGranted = await promptForAccess();
    if (!isGranted) {
      const action = { label: t('common:openSettings'), onPress: permissions.openSettings };
      showToast({ message: t('denied'), tone: 'danger', action });
    }
    return isGranted;
  }

  return {
    isGranted: data?.isGranted,
    hasExactTiming: data?.hasExactTiming,
    promptForAccess,
    requestAccess,
  };
}
