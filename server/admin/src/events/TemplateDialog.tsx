import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  TextField,
  ToggleButton,
  ToggleButtonGroup,
} from '@mui/material';
import { type SubmitEvent, useState } from 'react';
import { EVENT_TYPE_LABELS, type Species } from '../../../../domain/src/index.ts';
import { useCatalog } from '../catalog/CatalogProvider.tsx';
import { SpeciesPicker } from '../inputs/SpeciesPicker.tsx';
import { useOpenDraft } from '../records/useOpenDraft.ts';
import { EVENT_TEMPLATES, fillTemplate, type TemplateType } from './eventTemplates.ts';

const TEMPLATE_TYPES = Object.keys(EVENT_TEMPLATES) as TemplateType[];

export function TemplateDialog({ onClose }: { onClose(): void }) {
  const catalog = useCatalog();
  const openDraft = useOpenDraft();
  const [type, setType] = useState<TemplateType>('community');
  const [species, setSpecies] = useState<Species | null>(null);
  const [isoDate, setIsoDate] = useState('');
  const { startHour, endHour } = EVENT_TEMPLATES[type];

  function handleSubmit(event: SubmitEvent) {
    event.preventDefault();
    openDraft(fillTemplate(catalog, type, species!, isoDate));
  }

  return (
    <Dialog open onClose={onClose} fullWidth maxWidth="xs">
      <form onSubmit={handleSubmit}>
        <DialogTitle variant="h2">New event from a template</DialogTitle>
        <DialogContent>
          <Stack spacing={2.5}>
            <ToggleButtonGroup
              value={type}
              onChange={(_event, value) => setType(value ?? type)}
              color="primary"
              size="small"
              sx={{ '& button': { px: 0.5 } }}
              exclusive
              fullWidth
            >
              {TEMPLATE_TYPES.map(value => (
                <ToggleButton key={value} value={value}>
                  {EVENT_TYPE_LABELS[value]}
                </ToggleButton>
              ))}
            </ToggleButtonGroup>
            <SpeciesPicker label="Creature" value={species} onChange={setSpecies} />
            <TextField
              type="date"
              label="Date"
              value={isoDate}
              onChange={event => setIsoDate(event.target.value)}
              helperText={`${startHour}:00 – ${endHour}:00 local time. You can change it next.`}
              slotProps={{
                inputLabel: { shrink: true },
                htmlInput: { min: '2016-01-01', max: '2099-12-31' },
              }}
            />
          </Stack>
        </DialogContent>
        <DialogActions sx={{ px: 3, pb: 2.5 }}>
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant="contained" disabled={!species || !isoDate}>
            Continue
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
