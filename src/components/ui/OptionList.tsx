import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  selectedValues: readonly Value[];
  /** Shows check boxes in place of radio buttons. */
  isMultiple?: boolean;
  onSelect(value: Value): void;
}

export function OptionList<Value>({
  options,
  selectedValues,
  isMultiple,
  onSelect,
}: OptionListProps<Value>) {
  const [idleIcon, selectedIcon] = isMultiple ? [Square, SquareCheck] : [Circle, CircleCheck];
  return (
    <RowGroup>
      {options.map(({ value, label, description, leading }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <ListRow
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            title={label}
            subtitle={description}
            leading={leading}
            trailing={
              <Icon
                icon={isSelected ? selectedIcon : idleIcon}
                size={22}
                color={isSelected ? 'accent' : 'secondary'}
                isBold={isSelected}
              />
            }
            onPress={() => onSelect(value)}
          />
        );
      })}
    </RowGroup>
  );
}

/** Returns `values` with `value` added, or removed if it is present. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
