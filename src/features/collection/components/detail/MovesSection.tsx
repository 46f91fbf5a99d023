import { useTranslation } from 'react-i18next';
import type { Creature } from '../../../../../domain/src';
import { useCatalog, useGameNames } from '../../../../catalog';
import { TypeIcon } from '../../../../components/creature';
import { Badge, ListRow, RowGroup, Section, Text } from '../../../../components/ui';

export function MovesSection({ creature }: { creature: Creature }) {
  const { t } = useTranslation('collection');
  const catalog = useCatalog();
  const { getMoveName } = useGameNames();
  const eliteMoveIds = catalog.findSpecies(creature)?.eliteMoves ?? [];
  const moveIds = creature.fast === null ? creature.charged : [creature.fast, ...creature.charged];

  return (
    <Section title={t('moves.title')}>
      {moveIds.length === 0 ? (
        <Text variant="secondary" color="secondary">
          {t('moves.unknown')}
        </Text>
      ) : (
        <RowGroup>
          {moveIds.map(moveId => {
            const move = catalog.findMove(moveId);
            return (
              <ListRow
                key={moveId}
                leading={move && <TypeIcon type={move.type} />}
                title={getMoveName(moveId)}
                titleAccessory={
                  eliteMoveIds.includes(moveId) && <Badge tone="warning" label={t('moves.elite')} />
                }
                subtitle={t(moveId === creature.fast ? 'moves.fast' : 'moves.charged')}
                trailing={
                  move && (
                    <Text variant="item" aria-label={t('moves.power', { power: move.power })}>
                      {move.power}
                    </Text>
                  )
                }
              />
            );
          })}
        </RowGroup>
      )}
    </Section>
  );
}
