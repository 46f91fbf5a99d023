import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ui';

interface UnsavedChangesPromptProps {
  hasChanges: boolean;
  onDiscard?(): void;
}

/** Asks before any navigation removes the screen while `hasChanges` is true. */
export function UnsavedChangesPrompt({ hasChanges, onDiscard }: UnsavedChangesPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    if (blockedAction) {
      onDiscard?.();
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
