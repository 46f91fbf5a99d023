import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButtons, type ButtonProps, ConfirmSheet } from '../../../components/ui';
import type { RoomActions } from '../hooks/useRoomActions';
import { getRoomPhase, listEnteredGuests } from '../utils/raidPhase';
import type { Membership } from '../utils/raidState';

type Question = 'leave' | 'close' | 'finish' | 'start';

interface RoomActionBarProps {
  membership: Membership;
  actions: RoomActions;
}

export function RoomActionBar({ membership, actions }: RoomActionBarProps) {
  const { t } = useTranslation('rooms');
  const [question, setQuestion] = useState<Question>('leave');
  const [isConfirming, setIsConfirming] = useState(false);
  const phase = getRoomPhase(membership);
  const confirmedActions = {
    leave: actions.leaveRoom,
    close: actions.closeRoom,
    finish: actions.closeRoom,
    start: actions.startRoom,
  };

  function askQuestion(nextQuestion: Question) {
    setQuestion(nextQuestion);
    setIsConfirming(true);
  }

  function getButtons(): { primary: ButtonProps; secondary?: ButtonProps } {
    const leave = { label: t('room.leave'), onPress: () => askQuestion('leave') };
    switch (phase) {
      case 'pending':
      case 'ready':
        return { primary: { ...leave, variant: 'secondary' } };
      case 'preparing':
        return {
          secondary: leave,
          primary: { label: t('room.ready'), icon: Check, onPress: actions.markReady },
        };
      case 'invited':
        return { primary: { label: t('room.joined'), onPress: actions.leaveRoom } };
      case 'inviting':
        return {
          primary: { label: t('confirm.finish.action'), onPress: () => askQuestion('finish') },
        };
      default:
        return {
          secondary: { label: t('room.close'), onPress: () => askQuestion('close') },
          primary: {
            label: t('room.start'),
            icon: Play,
            isDisabled: listEnteredGuests(membership.room).length === 0,
            onPress: phase === 'guestsReady' ? actions.startRoom : () => askQuestion('start'),
          },
        };
    }
  }

  const { primary, secondary } = getButtons();
  return (
    <>
      <ActionButtons primary={{ ...primary, isLoading: actions.isRunning }} secondary={secondary} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`confirm.${question}.title`)}
        message={t(`confirm.${question}.message`)}
        confirmLabel={t(`confirm.${question}.action`)}
        onConfirm={confirmedActions[question]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
