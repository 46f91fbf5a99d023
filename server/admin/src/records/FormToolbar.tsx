import { Alert, Box, Button, Card } from '@mui/material';
import { useEffect } from 'react';
import { SaveButton, useRecordContext } from 'react-admin';
import { useFormContext, useFormState } from 'react-hook-form';
import { Row } from '../components/Page.tsx';
import type { ContentRecord } from './recordType.ts';

// The backdrop hides the fields that scroll through the gap below the card.
const BACKDROP_STYLE = {
  position: 'sticky',
  bottom: 0,
  zIndex: 2,
  pb: 1.5,
  borderRadius: '16px 16px 0 0',
  bgcolor: 'background.default',
};
const CARD_STYLE = { p: 1.5, boxShadow: '0 6px 20px #10182838' };

interface FormToolbarProps<Fields> {
  /** Completes the form's values before they are saved. */
  prepareRecord?(values: Fields): Fields;
  hasConflict?: boolean;
}

export function FormToolbar<Fields extends ContentRecord>({
  prepareRecord = values => values,
  hasConflict,
}: FormToolbarProps<Fields>) {
  const isPublished = useRecordContext<Fields>()?.isPublished;
  const { clearErrors } = useFormContext();
  const { isDirty, isSubmitting, submitCount } = useFormState();

  useEffect(() => {
    document.querySelector('form .Mui-error')?.scrollIntoView({ block: 'center' });
  }, [submitCount]);

  function renderSaveButton(label: string, shouldPublish: boolean) {
    return (
      <SaveButton
        type="button"
        label={label}
        // An untouched form can still change its status.
        alwaysEnable={!isSubmitting}
        icon={<></>}
        variant={shouldPublish ? 'contained' : 'outlined'}
        // The server validates again, and an error on a list would otherwise block the form.
        onClick={() => clearErrors()}
        transform={values => ({ ...prepareRecord(values), isPublished: shouldPublish })}
      />
    );
  }

  const openLatestButton = (
    <Button color="inherit" href={location.href} target="_blank">
      Open the latest version
    </Button>
  );
  return (
    <Box sx={BACKDROP_STYLE}>
      <Card sx={CARD_STYLE}>
        {hasConflict && (
          <Alert
            severity="warning"
            action={openLatestButton}
            sx={{ mb: 1.5, alignItems: 'center' }}
          >
            Someone else saved this record first. Your edits stay here for you to copy.
          </Alert>
        )}
        <Row>
          <Box sx={{ flex: 1, pl: 1, color: 'text.secondary', fontSize: 13 }}>
            {isPublished ? 'Players see this record.' : 'Players don’t see drafts.'}
            {isDirty && ' You have unsaved changes.'}
          </Box>
          {renderSaveButton(isPublished ? 'Unpublish' : 'Save draft', false)}
          {renderSaveButton(isPublished ? 'Save changes' : 'Publish', true)}
        </Row>
      </Card>
    </Box>
  );
}
