import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import type { Option } from '../../hooks/useOptions';
import { OptionSheet } from '../modals/OptionSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerInput } from './PickerInput';

export interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: Option<string | number>[];
  /** Lets the user return to null. */
  isClearable?: boolean;
  disabled?: boolean;
  /** Lets the user create an option from a typed name. */
  createOption?: (name: string) => Promise<Option>;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  isClearable,
  disabled,
  createOption,
}: SelectFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  // Names the new option until `options` has been refetched.
  const [createdOption, setCreatedOption] = useState<Option>();
  const creation = useAction(async (optionName: string) => {
    const option = await createOption?.(optionName);
    setCreatedOption(option);
    onChange(option?.value);
  });
  const selectedOption = [...options, createdOption].find((option) => option?.value === value);

  return (
    <FieldFrame errorMessage={fieldState.error?.message} hint={hint}>
      <PickerInput
        label={label}
        text={selectedOption?.label ?? ''}
        hasError={fieldState.invalid}
        disabled={disabled || creation.isPending}
        onPress={() => setIsOpen(true)}
        onClear={isClearable && selectedOption ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <OptionSheet<string | number>
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          onCreate={createOption && creation.run}
        />
      )}
    </FieldFrame>
  );
}
