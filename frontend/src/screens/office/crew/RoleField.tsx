import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldProps } from '../../../components/forms/FieldFrame';
import { RowCard } from '../../../components/layouts/Card';
import { OptionRow } from '../../../components/lists/OptionRow';

const ASSIGNABLE_ROLES = ['worker', 'office'] as const;

export function RoleField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View role="radiogroup" aria-label={label}>
      <RowCard>
        {ASSIGNABLE_ROLES.map((role) => (
          <OptionRow
            key={role}
            label={t(`crew.roles.${role}`)}
            description={t(`crew.roleHints.${role}`)}
            isSelected={value === role}
            onPress={() => onChange(role)}
          />
        ))}
      </RowCard>
    </View>
  );
}
