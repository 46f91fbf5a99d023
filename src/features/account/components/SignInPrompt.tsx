import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, type IconComponent } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';

interface SignInPromptProps {
  icon?: IconComponent;
  title?: string;
  /** What signing in gives the player on this screen. */
  message?: string;
}

/** The signed-out state of a screen that needs an account. */
export function SignInPrompt({ icon = UserRound, title, message }: SignInPromptProps) {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={icon} title={title ?? t('prompt')} message={message ?? t('benefits')}>
      <Button label={t('common:signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
