import Check from 'lucide-react-native/icons/check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Appraisal } from '../../../../domain/src';
import { useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Icon, IconTile, ListRow, Row, RowGroup, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { formatIvs } from '../hooks/useStatsText';

const TILE_SIZE = 64;

interface ReadValuesProps {
  appraisal: Appraisal;
  matchText?: string;
  /** Leaves out the values, so that a tall question starts on the screen. */
  isCompact: boolean;
}

/** The creature and the values that are already certain. */
export function ReadValues({ appraisal, matchText, isCompact }: ReadValuesProps) {
  const { t } = useTranslation('import');
  const { formatNumber, formatIsoDate } = useFormat();
  const { getSpeciesName } = useGameNames();
  const { speciesId, form, cp, hp, ivs, caughtDate, isCpDerived } = appraisal;
  const species = speciesId && { speciesId, form: form ?? 'normal' };
  const values = [
    {
      label: t(isCpDerived ? 'review.derivedCp' : 'fields.cp'),
      text: cp !== null && formatNumber(cp),
    },
    { label: t('fields.hp'), text: hp !== null && formatNumber(hp) },
    { label: t('fields.ivs'), text: ivs && formatIvs(ivs) },
    { label: t('fields.caughtDate'), text: caughtDate && formatIsoDate(caughtDate) },
  ].filter(({ text }) => text && !isCompact);

  return (
    <RowGroup>
      <ListRow
        leading={
          species ? (
            <CreatureTile species={species} size={TILE_SIZE} />
          ) : (
            <IconTile icon={CircleHelp} size={TILE_SIZE} />
          )
        }
        title={species ? getSpeciesName(species) : t('review.unknownSpecies')}
        subtitle={matchText}
      />
      {values.map(({ label, text }) => (
        <Row key={label} accessible wrap style={styles.value}>
          <Text variant="secondary" color="secondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="item">{text}</Text>
          <Icon icon={Check} size={16} color="success" isBold />
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  value: { paddingVertical: spacing.section },
  label: { flexGrow: 1 },
});
