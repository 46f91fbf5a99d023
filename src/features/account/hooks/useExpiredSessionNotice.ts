import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useHasSessionExpired } from '../../../store/session';

/** Tells the player, on whichever screen is open, that the server ended their session. */
export function useExpiredSessionNotice(): void {
  const { t } = useTranslation(['account', 'common']);
  const linkTo = useLinkTo();
  const hasExpired = useHasSessionExpired();
  const showNotice = useEffectEvent(() =>
    showToast({
      message: t('expired'),
      action: { label: t('common:signIn'), onPress: () => linkTo('/sign-in') },
    }),
  );

  useEffect(() => {
    if (hasExpired) {
      showNotice();
    }
  }, [hasExpired]);
}
