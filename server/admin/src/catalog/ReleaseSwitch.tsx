import { Switch } from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { saveRecord } from '../api/dataProvider.ts';
import type { AdminRelease } from '../api/types.ts';

export const RELEASES_QUERY_KEY = ['formReleases'];

interface ReleaseSwitchProps {
  release: AdminRelease;
  field: 'isReleased' | 'isShadowReleased';
  label: string;
}

export function ReleaseSwitch({ release, field, label }: ReleaseSwitchProps) {
  const notify = useNotify();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (value: boolean) => saveRecord('releases', { ...release, [field]: value }),
    onError: error => notify(error.message, { type: 'error' }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: RELEASES_QUERY_KEY }),
  });

  return (
    <Switch
      checked={isPending ? variables : release[field]}
      onChange={(_event, isChecked) => !isPending && mutate(isChecked)}
      slotProps={{ input: { 'aria-label': label, role: 'switch' } }}
    />
  );
}
