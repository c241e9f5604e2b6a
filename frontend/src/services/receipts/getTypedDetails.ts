import type { ReceiptDetails, ReceiptFields } from '@finish-tally/core/schemas/receipt';

/**
 * Omits what the user left as it was prefilled, so that a reading which is still under way can fill it.
 * An amount that was shown is always included, because saving confirms it.
 */
export function getTypedDetails(values: ReceiptFields, prefilledValues: Partial<ReceiptFields>): ReceiptDetails {
  const details: ReceiptDetails = { ...values };
  if (values.amountCents === null && prefilledValues.amountCents === null) delete details.amountCents;
  if (values.vendor === prefilledValues.vendor) delete details.vendor;
  if (values.purchaseDate === prefilledValues.purchaseDate) delete details.purchaseDate;
  return details;
}
