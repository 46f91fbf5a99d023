import LogIn from 'lucide-react-native/icons/log-in';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLinkRow } from '../../../components/ScreenLinkRow';
import { IconTile, ListRow, Notice, RowGroup, Section } from '../../../components/ui';
import { useAccount, useHasSessionExpired, useIsSignedIn } from '../../../store/session';
import { useTheme } from '../../../theme';
import { SignOutRow } from './SignOutRow';

/** The account part of Settings. `children` are rows that follow the first one. */
export function AccountSection({ children }: PropsWithChildren) {
  const { t } = useTranslation(['account', 'common']);
  const { tones } = useTheme();
  const isSignedIn = useIsSignedIn();
  const account = useAccount();

  return (
    <Section title={t('title')}>
      {useHasSessionExpired() && <Notice tone="warning" icon={Info} message={t('expired')} />}
      <RowGroup>
        {isSignedIn ? (
          <ListRow
            leading={<IconTile icon={UserRound} />}
            title={t('signedInTitle')}
            subtitle={account?.email}
            isSubtitleSingleLine
          />
        ) : (
          <ScreenLinkRow
            leading={<IconTile icon={LogIn} />}
            title={t('common:signIn')}
            subtitle={t('benefits')}
            screenName="SignIn"
          />
        )}
        {children}
        {isSignedIn && <SignOutRow />}
        {isSignedIn && (
          <ScreenLinkRow
            leading={<IconTile icon={Trash} tone={tones.danger} />}
            title={t('deletion.title')}
            screenName="DeleteAccount"
          />
        )}
      </RowGroup>
    </Section>
  );
}
