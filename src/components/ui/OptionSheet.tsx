import { type Option, OptionList } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Picks one value and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList options={options} selectedValues={[value]} onSelect={selectValue} />
    </Sheet>
  );
}
