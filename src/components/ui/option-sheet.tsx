import type { ReactNode } from 'react';

import { RadioRow } from './choice-rows';
import type { Option } from './option';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of radio rows that closes on a choice. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <RowGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
