import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Encounter, listWeaknesses, type VillainSlot } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile, TypeChip, TypeIcon } from '../../../components/creature';
import { Badge, Column, Row, RowGroup, Section, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

/** Only a double weakness exceeds this, and only it shows its multiplier. */
const MAX_PLAIN_MULTIPLIER = 2;

function SlotOption({ option }: { option: Encounter }) {
  const { t } = useTranslation('guides');
  const types = useCatalog().findSpecies(option)?.types ?? [];
  return (
    <Row gap="m" align="flex-start" style={styles.option}>
      <CreatureTile species={option} canBeShiny={option.shinyAvailable} />
      <Column fill gap="xs">
        <Row wrap gap="xs">
          <Text variant="item">{useGameNames().getSpeciesName(option)}</Text>
          {types.map(type => (
            <TypeIcon key={type} type={type} />
          ))}
        </Row>
        <Row wrap gap="xs">
          <Text variant="caption" color="secondary">
            {t('rocket.weakTo')}
          </Text>
          {listWeaknesses(types).map(({ type, multiplier }) => (
            <TypeChip
              key={type}
              type={type}
              multiplier={multiplier > MAX_PLAIN_MULTIPLIER ? multiplier : undefined}
            />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

export function LineupSlot({ slot, index }: { slot: VillainSlot; index: number }) {
  const { t } = useTranslation('guides');
  return (
    <Section
      title={t('rocket.slot', { number: index + 1 })}
      detail={slot.isCatchable && <Badge tone="success" label={t('rocket.catchable')} />}
      style={styles.slot}
    >
      <RowGroup>
        {slot.options.map((option, optionIndex) => (
          <SlotOption key={optionIndex} option={option} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  slot: { gap: spacing.xs, paddingBottom: spacing.s },
  option: { paddingVertical: spacing.section },
});
