import { useState } from 'react';
import { type Option, OptionSheet, SelectField } from '../../../../components/ui';

interface OptionFieldProps<Value> {
  label: string;
  placeholder: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A field that picks one of `options` in a sheet. A null `value` shows the placeholder. */
export function OptionField<Value>({ label, placeholder, ...props }: OptionFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find(({ value }) => value !== null && value === props.value);
  return (
    <>
      <SelectField
        label={label}
        value={selectedOption?.label ?? null}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
