import type { GustoRow } from '@finish-tally/core/schemas/export';
import { nameSchema } from '@finish-tally/core/schemas/fields';
import { userPatchSchema, userSchema, type UserPatch } from '@finish-tally/core/schemas/user';
import { Button } from '@finish-tally/frontend/src/components/basics/Button';
import { TextField } from '@finish-tally/frontend/src/components/forms/TextField';
import { Sheet } from '@finish-tally/frontend/src/components/modals/Sheet';
import { FormSubmitContext } from '@finish-tally/frontend/src/contexts/FormSubmitContext';
import { useSession } from '@finish-tally/frontend/src/contexts/SessionContext';
import { useAction } from '@finish-tally/frontend/src/hooks/useAction';
import { useSchemaForm } from '@finish-tally/frontend/src/hooks/useSchemaForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const payrollNameSchema = userPatchSchema
  .pick({ payrollId: true })
  .extend({ payrollFirstName: nameSchema, payrollLastName: nameSchema });

export function PayrollNameSheet({ row, onClose }: { row: GustoRow; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const { control, handleSubmit } = useSchemaForm(payrollNameSchema, {
    payrollFirstName: row.firstName,
    payrollLastName: row.lastName,
    payrollId: row.payrollId,
  });
  const saveName = useAction((patch: UserPatch) => api.patch(`/users/${row.userId}`, userSchema, patch), {
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(saveName.run);

  return (
    <Sheet title={row.userName} onClose={onClose}>
      <FormSubmitContext value={isReadOnly ? undefined : submitForm}>
        <TextField control={control} name="payrollFirstName" label={t('gusto.firstName')} />
        <TextField control={control} name="payrollLastName" label={t('gusto.lastName')} />
        <TextField control={control} name="payrollId" label={t('gusto.payrollId')} />
      </FormSubmitContext>
      <Button label={t('common.save')} disabled={isReadOnly} isLoading={saveName.isPending} onPress={submitForm} />
    </Sheet>
  );
}
