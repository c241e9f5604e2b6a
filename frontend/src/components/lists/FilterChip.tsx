import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../modals/OptionSheet';
import { Chip, type ChoiceProps } from './ChoiceChips';

interface FilterChipProps extends ChoiceProps<string | undefined> {
  /** The label of the choice that removes the filter, such as "All projects". */
  allLabel: string;
}

/** A filter with many options, chosen in a sheet. */
export function FilterChip({ label, allLabel, options, value, onChange }: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? allLabel;
  return (
    <>
      <Chip
        aria-label={`${label}: ${text}`}
        label={text}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
