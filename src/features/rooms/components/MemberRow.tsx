import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTrainerCode } from '../../../../domain/src';
import type { RoomMember } from '../../../api/schema.generated';
import { Badge, Button, Column, IconButton, Row, Text } from '../../../components/ui';
import { createStyles, spacing, useTheme } from '../../../theme';

const AVATAR_TYPES = ['grass', 'fire', 'water', 'psychic', 'dragon', 'electric'] as const;
const STATE_TONES = {
  offered: 'neutral',
  pending: 'neutral',
  preparing: 'warning',
  ready: 'success',
} as const;

interface MemberRowProps {
  member: RoomMember;
  /** Present when the viewer is the host and `member` is a guest. */
  hostActions?: { onAdmit(): void; onRemove(): void };
}

function Avatar({ name }: { name: string }) {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { strong, tint } = useTheme().types[AVATAR_TYPES[hash % AVATAR_TYPES.length]!];
  return (
    <View aria-hidden style={[useStyles().avatar, { backgroundColor: tint }]}>
      <Text variant="item" maxFontSizeMultiplier={1} style={{ color: strong }}>
        {name.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

export function MemberRow({ member, hostActions }: MemberRowProps) {
  const { trainerName: name, trainerCode, state } = member;
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  return (
    <Row gap="m" style={styles.row}>
      <Avatar name={name} />
      <Row fill wrap justify="space-between" style={styles.details}>
        <Column style={styles.shrink}>
          <Row wrap gap="xs">
            <Text variant="item" style={styles.shrink}>
              {name}
            </Text>
            {member.isHost && <Badge tone="accent" icon={Crown} label={t('members.host')} />}
            {member.isViewer && !member.isHost && <Badge label={t('members.you')} />}
          </Row>
          {hostActions && trainerCode && (
            <Text variant="caption" color="secondary" selectable>
              {formatTrainerCode(trainerCode)}
            </Text>
          )}
        </Column>
        {hostActions && !member.isAdmitted ? (
          <Button
            isCompact
            variant="secondary"
            label={t('members.admit')}
            accessibilityLabel={t('members.admitName', { name })}
            onPress={hostActions.onAdmit}
          />
        ) : (
          <Badge
            tone={STATE_TONES[state]}
            icon={member.ready ? Check : undefined}
            label={t(`members.${state}`)}
          />
        )}
      </Row>
      {hostActions && (
        <View style={styles.remove}>
          <IconButton
            icon={X}
            size={18}
            color="secondary"
            label={t('members.removeName', { name })}
            onPress={hostActions.onRemove}
          />
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ radius }) => ({
  row: { minHeight: 54, paddingVertical: spacing.s },
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  details: { rowGap: 2 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  remove: { marginHorizontal: -spacing.m },
}));
