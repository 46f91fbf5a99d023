import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRoomCapacity, MIN_ROOM_CAPACITY, type TrainerProfile } from '../../../../domain/src';
import { Screen, Section, StackHeader } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { useIsSignedIn } from '../../../store/session';
import { SignInPrompt } from '../../account';
import { BossSummary } from '../components/BossSummary';
import { HostOptions, type RoomOptions } from '../components/HostOptions';
import { TrainerForm } from '../components/TrainerForm';
import { useRaidBoss } from '../hooks/useRaidBoss';
import { useRaidEntry } from '../hooks/useRaidEntry';

export function RaidEntryScreen({ route, navigation }: ScreenProps<'RaidEntry'>) {
  const { bossId, role } = route.params;
  const { t } = useTranslation('rooms');
  const isSignedIn = useIsSignedIn();
  const { joinQueue, hostRoom } = useRaidEntry();
  const { boss } = useRaidBoss(bossId);
  const maxCapacity = boss ? getRoomCapacity(boss.tier) : MIN_ROOM_CAPACITY;
  const [chosenOptions, setChosenOptions] = useState<RoomOptions>();
  const options = chosenOptions ?? { capacity: maxCapacity, admitsAutomatically: true };
  const isHost = role === 'host';
  const title = t(isHost ? 'actions.host' : 'actions.join');

  if (!isSignedIn) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <SignInPrompt icon={Users} message={t('signedOut')} />
      </Screen>
    );
  }

  const enterRaid = (profile: TrainerProfile) =>
    isHost ? hostRoom({ bossId, ...profile, ...options }) : joinQueue({ bossId, ...profile });
  return (
    <TrainerForm
      title={title}
      submitLabel={isHost ? t('entry.open') : title}
      footer={
        isHost && (
          <HostOptions value={options} maxCapacity={maxCapacity} onChange={setChosenOptions} />
        )
      }
      onSubmit={enterRaid}
      // Replaces this screen, or returns to the room screen if the player came from it.
      onDone={() => navigation.popTo('RaidRoom')}
    >
      <Section>
        <BossSummary bossId={bossId} detail={isHost ? t('entry.hostHint') : undefined} />
      </Section>
    </TrainerForm>
  );
}
