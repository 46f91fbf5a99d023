import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoomMember } from '../../../api/schema.generated';
import { ConfirmSheet, RowGroup, Section } from '../../../components/ui';
import type { RoomActions } from '../hooks/useRoomActions';
import type { Membership } from '../utils/raidState';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  membership: Membership;
  actions: RoomActions;
}

export function MemberList({ membership: { room, viewer }, actions }: MemberListProps) {
  const { t } = useTranslation('rooms');
  // The guest stays selected while the sheet slides out.
  const [selectedGuest, setSelectedGuest] = useState<RoomMember>();
  const [isConfirming, setIsConfirming] = useState(false);
  const freeSlotCount = room.status === 'open' ? room.capacity - room.members.length : 0;

  const createHostActions = (guest: RoomMember) => ({
    onAdmit: () => actions.admitMember(guest.userId),
    onRemove() {
      setSelectedGuest(guest);
      setIsConfirming(true);
    },
  });

  return (
    <Section
      title={t('members.title')}
      detail={freeSlotCount > 0 ? t('members.freeSlots', { count: freeSlotCount }) : undefined}
    >
      <RowGroup>
        {room.members.map(member => (
          <MemberRow
            key={member.userId}
            member={member}
            hostActions={viewer.isHost && !member.isHost ? createHostActions(member) : undefined}
          />
        ))}
      </RowGroup>
      {selectedGuest && (
        <ConfirmSheet
          isOpen={isConfirming}
          title={t('confirm.remove.title', { name: selectedGuest.trainerName })}
          message={t('confirm.remove.message')}
          confirmLabel={t('confirm.remove.action')}
          onConfirm={() => actions.removeMember(selectedGuest.userId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
