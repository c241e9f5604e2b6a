import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useServices } from '../../contexts/AppContext';
import type { DateTimeInputProps } from '../../services/deviceInterfaces';
import { FieldFrame, type FieldProps } from './FieldFrame';

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<DateTimeInputProps, 'mode' | 'isClearable'>;

/** Holds `YYYY-MM-DD` or `HH:mm`, or null when blank. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...props
}: DateTimeFieldProps<Values, Output>): ReactElement {
  const { DateTimeInput } = useServices();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame errorMessage={fieldState.error?.message} hint={hint}>
      <DateTimeInput
        {...props}
        value={value ?? ''}
        onChange={(text) => onChange(text || null)}
        hasError={fieldState.invalid}
      />
    </FieldFrame>
  );
}
