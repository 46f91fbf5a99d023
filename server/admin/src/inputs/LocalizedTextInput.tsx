import { TextField } from '@mui/material';
import { useController } from 'react-hook-form';
import { type Language, LANGUAGES } from '../../../../domain/src/index.ts';
import { Columns } from '../components/Page.tsx';
import { findErrorMessage } from './findErrorMessage.ts';

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Spanish',
  'pt-BR': 'Portuguese',
  ja: 'Japanese',
};

const GAP_STYLE = {
  '& fieldset': { borderColor: 'warning.main', borderStyle: 'dashed' },
  '& .MuiFormHelperText-root': { color: 'warning.main' },
};

type Translations = Partial<Record<Language, string>>;

interface LocalizedTextInputProps {
  source: string;
  label: string;
  /** An optional text is null while it is empty in every language. */
  isOptional?: boolean;
}

export function LocalizedTextInput({ source, label, isOptional }: LocalizedTextInputProps) {
  const { field, fieldState } = useController({ name: source });
  const translations: Translations = field.value ?? {};
  const errors = fieldState.error as Partial<Record<Language, object>> | undefined;

  function handleChange(language: Language, text: string) {
    const entries = Object.entries({ ...translations, [language]: text }).filter(
      ([, value]) => value,
    );
    field.onChange(isOptional && entries.length === 0 ? null : Object.fromEntries(entries));
  }

  return (
    <Columns>
      {LANGUAGES.map(language => {
        const ownError = language === 'en' ? fieldState.error?.message : undefined;
        const message = ownError ?? findErrorMessage(errors?.[language]);
        const isGap = !message && Boolean(translations.en) && !translations[language]?.trim();
        return (
          <TextField
            key={language}
            label={`${label} · ${LANGUAGE_NAMES[language]}`}
            value={translations[language] ?? ''}
            onChange={event => handleChange(language, event.target.value)}
            error={Boolean(message)}
            helperText={message ?? (isGap && 'Missing: shows in English')}
            slotProps={{ htmlInput: { lang: language }, inputLabel: { shrink: true } }}
            sx={isGap ? GAP_STYLE : undefined}
            multiline
          />
        );
      })}
    </Columns>
  );
}
