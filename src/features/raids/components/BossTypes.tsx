import type { SpeciesReference } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { TypeIcon } from '../../../components/creature';
import { Row } from '../../../components/ui';

export function BossTypes({ boss }: { boss: SpeciesReference }) {
  const types = useCatalog().findSpecies(boss)?.types ?? [];
  return (
    <Row gap="xs">
      {types.map(type => (
        <TypeIcon key={type} type={type} />
      ))}
    </Row>
  );
}
