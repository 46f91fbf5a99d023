import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRoomCapacity, type RaidBoss, type TrainerProfile } from '../../../../domain/src';
import { Screen, Section, StackHeader } from '../../../components/ui';
import { type ScreenProps, useAppNavigation } from '../../../navigation/types';
import { useIsSignedIn } from '../../../store/session';
import { SignInPrompt } from '../../account';
import { MissingBossScreen, useBosses } from '../../raids';
import { BossSummary } from '../components/BossSummary';
import { HostOptions, type RoomOptions } from '../components/HostOptions';
import { TrainerForm } from '../components/TrainerForm';
import { useRaidEntry } from '../hooks/useRaidEntry';

interface EntryFormProps {
  boss: RaidBoss;
  isHost: boolean;
  title: string;
}

function EntryForm({ boss, isHost, title }: EntryFormProps) {
  const { t } = useTranslation('rooms');
  const navigation = useAppNavigation();
  const { joinQueue, hostRoom } = useRaidEntry();
  const maxCapacity = getRoomCapacity(boss.tier);
  const [options, setOptions] = useState<RoomOptions>({
    capacity: maxCapacity,
    admitsAutomatically: true,
  });

  function enterRaid(profile: TrainerProfile): Promise<boolean> {
    const request = { bossId: boss.id, ...profile };
    return isHost ? hostRoom({ ...request, ...options }) : joinQueue(request);
  }

  return (
    <TrainerForm
      title={title}
      submitLabel={isHost ? t('entry.open') : title}
      footer={
        isHost && <HostOptions value={options} maxCapacity={maxCapacity} onChange={setOptions} />
      }
      onSubmit={enterRaid}
      // Replaces this screen, or returns to the room screen if the player came from it.
      onDone={() => navigation.popTo('RaidRoom')}
    >
      <Section>
        <BossSummary bossId={boss.id} detail={isHost ? t('entry.hostHint') : undefined} />
      </Section>
    </TrainerForm>
  );
}

export function RaidEntryScreen({ route }: ScreenProps<'RaidEntry'>) {
  const { bossId, role } = route.params;
  const { t } = useTranslation('rooms');
  const isSignedIn = useIsSignedIn();
  const boss = useBosses().value?.find(({ id }) => id === bossId);
  const isHost = role === 'host';
  const title = t(isHost ? 'actions.host' : 'actions.join');

  if (!boss) {
    return <MissingBossScreen key={bossId} />;
  }
  if (!isSignedIn) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <SignInPrompt icon={Users} message={t('signedOut')} />
      </Screen>
    );
  }
  return <EntryForm key={bossId} boss={boss} isHost={isHost} title={title} />;
}
