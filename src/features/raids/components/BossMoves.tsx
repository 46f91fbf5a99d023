import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type BossDefinition, listBossMoves } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { TypeIcon } from '../../../components/creature';
import { Column, Row, Section, Text } from '../../../components/ui';

const MOVE_KINDS = ['fast', 'charged'] as const;

export function BossMoves({ boss }: { boss: BossDefinition }) {
  const { t } = useTranslation('raids');
  const { getMoveName } = useGameNames();
  const moves = listBossMoves(useCatalog(), boss);
  return (
    <Section title={t('detail.moves')}>
      <Row wrap align="flex-start" gap="l">
        {MOVE_KINDS.map(kind => (
          <Column key={kind} gap="s" style={styles.column}>
            <Text variant="label" color="secondary" role="heading">
              {t(`detail.${kind}`)}
            </Text>
            {moves[kind].map(move => (
              <Row key={move.id}>
                <TypeIcon type={move.type} />
                <Text style={styles.name}>{getMoveName(move.id)}</Text>
              </Row>
            ))}
          </Column>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  name: { flexShrink: 1 },
});
