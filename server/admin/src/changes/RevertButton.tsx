import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Undo2 } from 'lucide-react';
import { useState } from 'react';
import { Confirm, useNotify, useRefresh } from 'react-admin';
import { api, type RequestError } from '../api/client.ts';
import type { AdminChange } from '../api/types.ts';

function describeEffect({ before, after }: AdminChange): string {
  if (!before) {
    return 'The record will be deleted.';
  }
  return after
    ? 'These fields will get their earlier values back.'
    : 'The record will be restored.';
}

function describeFailure({ status, fields, message }: RequestError): string {
  if (status === 409) {
    return 'A later change affects the same fields. Revert that one first.';
  }
  return fields[0] ? `Not reverted. ${fields[0].message}` : message;
}

export function RevertButton({
  change,
  isDisabled,
}: {
  change: AdminChange;
  isDisabled?: boolean;
}) {
  const notify = useNotify();
  const refresh = useRefresh();
  const [isConfirming, setIsConfirming] = useState(false);

  const reversion = useMutation<unknown, RequestError>({
    mutationFn: () =>
      api.POST('/admin/changes/{id}/revert', { params: { path: { id: change.id } } }),
    onSuccess() {
      notify('The change is reverted.');
      refresh();
    },
    onError: error => notify(describeFailure(error), { type: 'error' }),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <Button startIcon={<Undo2 />} disabled={isDisabled} onClick={() => setIsConfirming(true)}>
        Revert
      </Button>
      <Confirm
        isOpen={isConfirming}
        loading={reversion.isPending}
        title="Revert this change?"
        content={describeEffect(change)}
        onConfirm={() => reversion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
