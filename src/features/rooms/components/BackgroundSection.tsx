import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListRow, Section } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../services';
import { useNotificationAccess } from '../../reminders';

const ICONS = { notified: Bell, denied: BellOff, suspended: Smartphone };

/** Says what this phone allows while the player is in the game. */
export function BackgroundSection() {
  const { t } = useTranslation('rooms');
  const { canRunInBackground } = useServices().push;
  const { isGranted, requestAccess } = useNotificationAccess();
  const enableNotifications = useExclusiveAction(requestAccess);
  const permissionMode = isGranted ? 'notified' : 'denied';
  const mode = canRunInBackground ? permissionMode : 'suspended';

  return (
    <Section>
      <ListRow
        leading={<IconTile icon={ICONS[mode]} />}
        title={t(`background.${mode}.title`)}
        subtitle={t(`background.${mode}.message`)}
      />
      {mode === 'denied' && (
        <Button
          isCompact
          variant="secondary"
          label={t('background.enable')}
          onPress={() => enableNotifications.run()}
        />
      )}
    </Section>
  );
}
