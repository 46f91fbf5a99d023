import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionEntry } from '../../../../../domain/src';
import { useGameNames } from '../../../../catalog';
import { CreatureTile } from '../../../../components/creature';
import { Badge, Icon, ListRow, RowHighlight, Text } from '../../../../components/ui';
import { useFormat } from '../../../../i18n';
import { useOpenDetailParams } from '../../../../navigation/OpenDetailContext';
import { needsValueCheck } from '../../utils/deriveStats';
import { findLeagueFit } from '../../utils/leagueFit';
import { CreatureBadges } from '../CreatureBadges';
import { IvRing } from './IvRing';

interface CreatureRowProps {
  entry: CollectionEntry;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  hasCaughtDate: boolean;
  onPress(creatureId: string): void;
  onLongPress(creatureId: string): void;
}

function useDetailText(entry: CollectionEntry, hasCaughtDate: boolean): string | undefined {
  const { t } = useTranslation('collection');
  const { formatIsoDate } = useFormat();
  const { caughtDate, level } = entry.creature;
  if (hasCaughtDate && caughtDate !== null) {
    return formatIsoDate(caughtDate);
  }
  if (entry.ivPercent === null) {
    return t('list.unknownIvs');
  }
  const fit = findLeagueFit(entry);
  if (fit) {
    return t('list.leagueRank', { league: t(`leagues.full.${fit.league}`), rank: fit.rank });
  }
  return level === null ? undefined : t('levelValue', { level });
}

export const CreatureRow = memo(
  ({ entry, isSelected, hasCaughtDate, onPress, onLongPress }: CreatureRowProps) => {
    const { t } = useTranslation('collection');
    const { creature, species, ivPercent } = entry;
    const speciesName = useGameNames().getSpeciesName(creature);
    const detailText = useDetailText(entry, hasCaughtDate);
    const isSelectable = isSelected !== undefined;
    const isOpen = useOpenDetailParams('CreatureDetail')?.creatureId === creature.id;

    return (
      <RowHighlight isActive={isOpen}>
        <ListRow
          role={isSelectable ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          title={creature.nickname ?? speciesName}
          titleAccessory={
            <>
              <CreatureBadges creature={creature} />
              {creature.needsDetails && <Badge tone="warning" label={t('needsDetails')} />}
              {needsValueCheck(species, creature) && (
                <Badge tone="danger" label={t('checkValues')} />
              )}
            </>
          }
          subtitle={
            <>
              <Text variant="label" isTabular>
                {creature.cp === null ? t('list.unknownCp') : t('cpValue', { cp: creature.cp })}
              </Text>
              {detailText && ` · ${detailText}`}
            </>
          }
          leading={
            <>
              {isSelectable && (
                <Icon
                  icon={isSelected ? SquareCheck : Square}
                  size={22}
                  color={isSelected ? 'accent' : 'secondary'}
                  isBold={isSelected}
                />
              )}
              <CreatureTile species={creature} />
            </>
          }
          trailing={ivPercent !== null && <IvRing percent={ivPercent} />}
          onPress={() => onPress(creature.id)}
          onLongPress={() => onLongPress(creature.id)}
        />
      </RowHighlight>
    );
  },
);
