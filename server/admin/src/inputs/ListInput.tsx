import { Box, Button, FormHelperText, IconButton, Stack } from '@mui/material';
import { Plus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';

interface ListInputProps {
  source: string;
  /** Such as "bonus". */
  noun: string;
  renderItem(itemSource: string): ReactNode;
  renderAddControl(append: (item: object) => void): ReactNode;
}

export function ListInput({ source, noun, renderItem, renderAddControl }: ListInputProps) {
  const { fields, append, remove } = useFieldArray({ name: source });
  const errorMessage = useFormContext().getFieldState(source, useFormState()).error?.message;

  return (
    <Stack spacing={2}>
      {fields.map(({ id }, index) => (
        <Box key={id} sx={{ display: 'flex', alignItems: 'start', gap: 1 }}>
          <Stack spacing={1.5} sx={{ flex: 1, minWidth: 0 }}>
            {renderItem(`${source}.${index}`)}
          </Stack>
          <IconButton
            aria-label={`Remove ${noun} ${index + 1}`}
            onClick={() => remove(index)}
            sx={{ p: 1.25 }}
          >
            <X />
          </IconButton>
        </Box>
      ))}
      <Box>
        {renderAddControl(item => append(item, { shouldFocus: false }))}
        {errorMessage && <FormHelperText error>{errorMessage}</FormHelperText>}
      </Box>
    </Stack>
  );
}

type ItemListInputProps = Omit<ListInputProps, 'renderAddControl'> & { newItem: object };

/** A list with a button that appends `newItem`. */
export function ItemListInput({ newItem, ...props }: ItemListInputProps) {
  return (
    <ListInput
      {...props}
      renderAddControl={append => (
        <Button variant="outlined" startIcon={<Plus />} onClick={() => append(newItem)}>
          Add {props.noun}
        </Button>
      )}
    />
  );
}
