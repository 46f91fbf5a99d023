import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../components/ui';

export const MAX_NUMBER_TEXT_LENGTH = 6;

export interface NumberFieldProps {
  /** The typed text; `parseNumberText` reads it. */
  value: string;
  error?: string;
  hint?: string;
  autoFocus?: boolean;
  onChange(value: string): void;
  onFocus?(): void;
  onBlur?(): void;
}

export function NumberField({
  field,
  onChange,
  ...props
}: NumberFieldProps & { field: 'cp' | 'hp' }) {
  const { t } = useTranslation('collection');
  return (
    <TextField
      {...props}
      label={t(field)}
      placeholder={t('unknown')}
      inputMode="numeric"
      maxLength={MAX_NUMBER_TEXT_LENGTH}
      selectTextOnFocus
      onChangeText={onChange}
    />
  );
}
