import type { SpeciesReference } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { TypeIcon } from '../../../components/creature';
import { Column, Row } from '../../../components/ui';

export function BossTypes({ boss, isVertical }: { boss: SpeciesReference; isVertical?: boolean }) {
  const types = useCatalog().findSpecies(boss)?.types ?? [];
  const Stack = isVertical ? Column : Row;
  return (
    <Stack gap="xs">
      {types.map(type => (
        <TypeIcon key={type} type={type} />
      ))}
    </Stack>
  );
}
