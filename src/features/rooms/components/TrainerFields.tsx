import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  isTrainerCode,
  isTrainerName,
  MAX_TRAINER_NAME_LENGTH,
  type TrainerProfile,
} from '../../../../domain/src';
import { Notice, TextField } from '../../../components/ui';

function useTextField(
  name: keyof TrainerProfile,
  isValid: (text: string) => boolean,
  errorMessage: string,
) {
  const { input, meta } = useField<string>(name, {
    validate: (text = '') => (isValid(text) ? undefined : errorMessage),
  });
  return {
    value: input.value,
    error: meta.touched && meta.error ? errorMessage : undefined,
    onChangeText: input.onChange,
    onBlur: () => input.onBlur(),
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
  } as const;
}

export function TrainerFields() {
  const { t } = useTranslation('rooms');
  const codeInputRef = useRef<TextInput>(null);
  const nameError = t('profile.nameError', { max: MAX_TRAINER_NAME_LENGTH });
  return (
    <>
      <TextField
        {...useTextField('trainerName', isTrainerName, nameError)}
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => codeInputRef.current?.focus()}
      />
      <TextField
        {...useTextField('trainerCode', isTrainerCode, t('profile.codeError'))}
        ref={codeInputRef}
        label={t('profile.code')}
        hint={t('profile.codeHint')}
        inputMode="numeric"
      />
      <Notice tone="neutral" icon={ShieldCheck} message={t('profile.privacy')} />
    </>
  );
}
