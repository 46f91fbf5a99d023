import { useTranslation } from 'react-i18next';
import type { Creature, SpeciesReference } from '../../../../../domain/src';
import { useCatalog } from '../../../../catalog';
import { CreatureTile, TypeChip } from '../../../../components/creature';
import { Column, Row, Text } from '../../../../components/ui';
import { useFormat } from '../../../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../../../theme';

export const UNKNOWN_FIGURE = '–';

interface CreatureSummaryProps {
  species: SpeciesReference;
  stats: Pick<Creature, 'cp' | 'hp' | 'level'>;
}

/** The artwork beside the CP, level, HP and types. */
export function CreatureSummary({ species, stats: { cp, hp, level } }: CreatureSummaryProps) {
  const { t } = useTranslation('collection');
  const { formatNumber } = useFormat();
  const types = useCatalog().findSpecies(species)?.types ?? [];
  const details = [
    level !== null && t('levelValue', { level }),
    hp !== null && t('hpValue', { hp }),
  ];
  return (
    <Row gap="l">
      <CreatureTile species={species} size={132} />
      <Column fill gap="s">
        <Column accessible>
          <Text variant="caption" color="secondary">
            {t('cp')}
          </Text>
          <Text variant="display" isTabular maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {cp === null ? UNKNOWN_FIGURE : formatNumber(cp)}
          </Text>
          <Text variant="secondary" color="secondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Row wrap gap="xs">
          {types.map(type => (
            <TypeChip key={type} type={type} />
          ))}
        </Row>
      </Column>
    </Row>
  );
}
