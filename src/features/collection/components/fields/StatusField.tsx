import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CREATURE_STATUSES,
  type CreatureValues,
  setCreatureStatus,
} from '../../../../../domain/src';
import { useCatalog } from '../../../../catalog';
import { Chip } from '../../../../components/ui';
import { spacing } from '../../../../theme';

type StatusValues = Pick<CreatureValues, 'status' | 'charged'>;

interface StatusFieldProps {
  values: StatusValues & Pick<CreatureValues, 'speciesId' | 'form'>;
  /** Also receives `charged`, because a status that ends takes its exclusive move with it. */
  onChange(changes: StatusValues): void;
}

export function StatusField({ values, onChange }: StatusFieldProps) {
  const { t } = useTranslation();
  const species = useCatalog().findSpecies(values);
  return (
    <View style={styles.chips}>
      {CREATURE_STATUSES.map(status => {
        const isSelected = values.status.includes(status);
        return (
          <Chip
            key={status}
            label={t(`status.${status}`)}
            isSelected={isSelected}
            onPress={() => onChange(setCreatureStatus(values, species, status, !isSelected))}
          />
        );
      })}
    </View>
  );
}

// The touch target of a chip already separates the lines.
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
});
