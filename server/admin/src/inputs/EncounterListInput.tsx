import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { getSpeciesReference, type SpeciesReference } from '../../../../domain/src/index.ts';
import { formatSpecies, useCatalog } from '../catalog/CatalogProvider.tsx';
import { ItemLabel } from '../components/ItemLabel.tsx';
import { Row } from '../components/Page.tsx';
import { CheckboxInput } from './CheckboxInput.tsx';
import { ListInput } from './ListInput.tsx';
import { SpeciesPicker } from './SpeciesPicker.tsx';

interface EncounterListInputProps {
  source: string;
  /** The initial values of the fields that `renderInline` and `renderBelow` edit. */
  defaults?: object;
  renderInline?(itemSource: string, species: SpeciesReference): ReactNode;
  renderBelow?(itemSource: string): ReactNode;
}

/** A list of creatures, each with a shiny flag. */
export function EncounterListInput({
  source,
  defaults,
  renderInline,
  renderBelow,
}: EncounterListInputProps) {
  const catalog = useCatalog();
  const { getValues } = useFormContext();

  function renderItem(itemSource: string) {
    const species: SpeciesReference = getValues(itemSource);
    const name = formatSpecies(catalog, species);
    return (
      <>
        <Row>
          <Box sx={{ flex: '1 1 120px' }}>
            <ItemLabel species={species} title={name} />
          </Box>
          <CheckboxInput source={`${itemSource}.shinyAvailable`} label="Shiny" />
          {renderInline?.(itemSource, species)}
        </Row>
        {renderBelow?.(itemSource)}
      </>
    );
  }

  return (
    <ListInput
      source={source}
      noun="creature"
      renderItem={renderItem}
      renderAddControl={append => (
        <SpeciesPicker
          label="Add a creature"
          onChange={species =>
            append({ ...getSpeciesReference(species), shinyAvailable: false, ...defaults })
          }
        />
      )}
    />
  );
}
