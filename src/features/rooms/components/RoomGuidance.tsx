import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTrainerCode } from '../../../../domain/src';
import { Notice, Text } from '../../../components/ui';
import { useCopyText } from '../../../hooks/useCopyText';
import { getRoomPhase, listEnteredGuests, type RoomPhase } from '../utils/raidPhase';
import type { Membership } from '../utils/raidState';
import { CopyPanel } from './CopyPanel';
import { StepIndicator } from './StepIndicator';

const GUEST_STEPS = ['addHost', 'getReady', 'acceptInvite'] as const;
const HOST_STEPS = ['gather', 'addGuests', 'invite'] as const;
/** At a larger scale the 12 digits do not fit on one line. */
const MAX_CODE_FONT_SCALE = 1.4;

function PhaseHint({ phase }: { phase: RoomPhase }) {
  const { t } = useTranslation('rooms');
  const hint = t(`phases.${phase}.hint`);
  switch (phase) {
    case 'invited':
    case 'inviting':
    case 'guestsReady':
      return <Notice tone="success" icon={Send} message={hint} />;
    case 'pending':
      return <Notice icon={Hourglass} message={hint} />;
    case 'admitting':
      return <Notice tone="warning" icon={Info} message={hint} />;
    default:
      return (
        <Text variant="secondary" color="secondary" aria-live="polite">
          {hint}
        </Text>
      );
  }
}

export function GuestGuidance({ membership }: { membership: Membership }) {
  const { t } = useTranslation('rooms');
  const copyText = useCopyText();
  const [hasCopied, setHasCopied] = useState(false);
  const phase = getRoomPhase(membership);
  const hostCode = membership.room.members.find(({ isHost }) => isHost)?.trainerCode;
  const isPrepared = phase === 'ready' || phase === 'invited';

  function copyHostCode(trainerCode: string) {
    copyText(trainerCode, t('room.codeCopied'));
    setHasCopied(true);
  }

  return (
    <>
      <StepIndicator
        labels={GUEST_STEPS.map(step => t(`steps.${step}`))}
        currentIndex={isPrepared ? 2 : Number(hasCopied)}
      />
      {hostCode && (
        <CopyPanel
          label={t('room.hostCode')}
          copyLabel={t('room.copyCode')}
          onCopy={() => copyHostCode(hostCode)}
        >
          <Text variant="title" maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}>
            {formatTrainerCode(hostCode)}
          </Text>
        </CopyPanel>
      )}
      <PhaseHint phase={phase} />
    </>
  );
}

export function HostGuidance({ membership }: { membership: Membership }) {
  const { t } = useTranslation('rooms');
  const copyText = useCopyText();
  const phase = getRoomPhase(membership);
  const names = listEnteredGuests(membership.room).map(({ trainerName }) => trainerName);
  const hasGuests = names.length > 0;

  return (
    <>
      <StepIndicator
        labels={HOST_STEPS.map(step => t(`steps.${step}`))}
        currentIndex={phase === 'inviting' ? 2 : Number(hasGuests)}
      />
      {hasGuests && (
        <CopyPanel
          label={t('room.guestNames')}
          copyLabel={t('room.copyNames')}
          // In the game's search, a comma means "or".
          onCopy={() => copyText(names.join(','), t('room.namesCopied'))}
        >
          <Text variant="item">{names.join(', ')}</Text>
        </CopyPanel>
      )}
      <PhaseHint phase={phase} />
    </>
  );
}
