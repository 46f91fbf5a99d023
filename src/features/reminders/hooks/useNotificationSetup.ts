import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';

/** Names Android's channels in the player's language, and opens the link of a tapped notification. */
export function useNotificationSetup(): void {
  const { t } = useTranslation('reminders');
  const { push, crashReporter } = useServices();
  const linkTo = useLinkTo();

  useEffect(() => {
    push.setChannelNames(t('channels', { returnObjects: true })).catch(crashReporter.reportError);
  }, [push, crashReporter, t]);

  useEffect(
    () =>
      push.onMessage(({ path }) => {
        try {
          linkTo(path);
        } catch (error) {
          // A notification from an earlier version can name a screen that is gone.
          crashReporter.reportError(error);
        }
      }),
    [push, crashReporter, linkTo],
  );
}
