import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ComponentProps, useRef } from 'react';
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

interface TrainerFieldProps extends ComponentProps<typeof TextField> {
  name: keyof TrainerProfile;
  isValid(text: string): boolean;
  errorMessage: string;
}

function TrainerField({ name, isValid, errorMessage, ...textFieldProps }: TrainerFieldProps) {
  const { input, meta } = useField<string>(name, {
    validate: (text = '') => (isValid(text) ? undefined : errorMessage),
    subscription: { value: true, touched: true, error: true },
  });
  return (
    <TextField
      {...textFieldProps}
      value={input.value}
      error={meta.touched && meta.error ? errorMessage : undefined}
      onChangeText={input.onChange}
      onBlur={() => input.onBlur()}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

export function TrainerFields() {
  const { t } = useTranslation('rooms');
  const codeInputRef = useRef<TextInput>(null);
  return (
    <>
      <TrainerField
        name="trainerName"
        isValid={isTrainerName}
        errorMessage={t('profile.nameError', { max: MAX_TRAINER_NAME_LENGTH })}
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => codeInputRef.current?.focus()}
      />
      <TrainerField
        ref={codeInputRef}
        name="trainerCode"
        isValid={isTrainerCode}
        errorMessage={t('profile.codeError')}
        label={t('profile.code')}
        hint={t('profile.codeHint')}
        inputMode="numeric"
      />
      <Notice tone="neutral" icon={ShieldCheck} message={t('profile.privacy')} />
    </>
  );
}
