import { getLocalDate } from '@finish-tally/core/calendar';
import { receiptFieldsSchema, type ReceiptFields } from '@finish-tally/core/schemas/receipt';
import { useEffect } from 'react';
import { useSession } from '../../../../contexts/SessionContext';
import { useLocalClock } from '../../../../hooks/useLocalClock';
import { useEditForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useTime';
import { findOpenEntry } from '../../../../services/clock/localEntries';
import type { ReceiptForm } from '../form/ReceiptFieldsCard';
import type { Draft } from './useDraft';

/** Without a photo, nothing could supply the amount later. */
const typedReceiptSchema = receiptFieldsSchema.extend({
  amountCents: receiptFieldsSchema.shape.amountCents.refine(
    (cents): boolean => cents !== null,
    'amountCents is required',
  ),
});

/** The project of the open shift or, after clocking out, of today's last one. */
function useCurrentProjectId(): string | undefined {
  const { timeZone } = useSession().company;
  const today = useToday();
  const entries = useLocalClock().data?.entries ?? [];
  const todaysEntries = entries.filter((entry) => !entry.deletedAt && getLocalDate(entry.clockIn, timeZone) === today);
  return (findOpenEntry(entries) ?? todaysEntries.at(-1))?.projectId;
}

/** The fields that the user has not touched follow the reading as it arrives. */
export function useDraftForm(
  { local, query: { data: receipt }, hasUsablePhoto }: Draft,
  projectId: string | undefined,
): { form: ReceiptForm; prefilledValues: ReceiptFields } {
  const { timeZone } = useSession().company;
  const today = useToday();
  const currentProjectId = useCurrentProjectId();
  const prefilledValues = {
    projectId: receipt?.projectId ?? projectId ?? currentProjectId ?? '',
    amountCents: receipt?.amountCents ?? null,
    vendor: receipt?.vendor ?? null,
    purchaseDate: receipt?.purchaseDate ?? (local ? getLocalDate(local.capturedAt, timeZone) : today),
    note: receipt?.note ?? null,
    isReimbursable: receipt?.isReimbursable ?? false,
  };
  const schema = hasUsablePhoto ? receiptFieldsSchema : typedReceiptSchema;
  const form = useEditForm(schema, { ...prefilledValues, ...local?.details });
  const { clearErrors } = form;
  useEffect(() => clearErrors('amountCents'), [clearErrors, schema]);
  return { form, prefilledValues };
}
