import Hourglass from 'lucide-react-native/icons/hourglass';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../api';
import {
  ActionButtons,
  Badge,
  Column,
  ConfirmSheet,
  Icon,
  Row,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
  Text,
} from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFormat } from '../../../i18n';
import { createStyles, spacing } from '../../../theme';
import { useRaidRequest } from '../hooks/useRaidRequest';
import { useRaidTexts } from '../hooks/useRaidTexts';
import { type RaidState, toDeviceTimeMs } from '../utils/raidState';
import { BackgroundSection } from './BackgroundSection';
import { BossSummary } from './BossSummary';
import { Countdown } from './Countdown';
import { PrepChecklist } from './PrepChecklist';
import { RaidNotices } from './RaidNotices';

interface QueueViewProps {
  state: RaidState;
  isDisconnected: boolean;
}

export function QueueView({ state, isDisconnected }: QueueViewProps) {
  const { ticket } = state;
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const api = useApi();
  const sendRequest = useRaidRequest();
  const { formatNumber } = useFormat();
  const { describeWait } = useRaidTexts();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveQueue = useExclusiveAction(() =>
    sendRequest(api.DELETE('/queue/{id}', { params: { path: { id: ticket.id } } })),
  );

  return (
    <Screen
      header={<StackHeader title={t('queue.title')} />}
      actions={
        <ActionButtons
          primary={{
            variant: 'secondary',
            label: t('queue.leave'),
            isLoading: leaveQueue.isRunning,
            onPress: () => setIsConfirming(true),
          }}
        />
      }
    >
      <ScreenScrollView>
        <Section>
          <RaidNotices ticket={ticket} isDisconnected={isDisconnected} />
          <BossSummary bossId={ticket.bossId}>
            <Countdown
              deadlineMs={toDeviceTimeMs(state, ticket.expiresAt)}
              label={t('countdown.expiry')}
            />
          </BossSummary>
          <Column accessible aria-live="polite" align="center" gap="xs" style={styles.position}>
            <Text variant="label" color="secondary" align="center">
              {t('queue.position')}
            </Text>
            <Text variant="display" isTabular color="accent">
              {t('queue.number', { position: formatNumber(ticket.position) })}
            </Text>
            <Row gap="xs">
              <Icon icon={Hourglass} size={15} color="secondary" />
              <Text variant="item" style={styles.wait}>
                {describeWait(ticket)}
              </Text>
            </Row>
            {ticket.priority && <Badge tone="shadow" icon={Zap} label={t('queue.priority')} />}
          </Column>
          <Text variant="caption" color="secondary" align="center">
            {t('queue.order')}
          </Text>
        </Section>
        <BackgroundSection />
        <PrepChecklist ticket={ticket} />
      </ScreenScrollView>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('confirm.queue.title')}
        message={t('confirm.queue.message')}
        confirmLabel={t('queue.leave')}
        onConfirm={leaveQueue.run}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ tones, radius }) => ({
  position: { padding: spacing.xl, borderRadius: radius.card, backgroundColor: tones.accent.tint },
  wait: { flexShrink: 1 },
}));
