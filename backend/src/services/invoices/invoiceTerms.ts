import { addDays } from '@finish-tally/core/calendar';
import type { InvoiceTerms } from '@finish-tally/core/schemas/invoice';
import { DEFAULT_PAYMENT_TERM_DAYS, type InvoiceTermsInput } from '@finish-tally/core/schemas/invoiceInput';
import { pick } from 'es-toolkit';
import type { CompanyRow } from '../../models/company';
import { getToday, type Actor } from '../auth/Actor';

export function getDefaultTerms(actor: Actor, company: CompanyRow, issueDate = getToday(actor)): InvoiceTerms {
  const dueDate = addDays(issueDate, DEFAULT_PAYMENT_TERM_DAYS);
  return { issueDate, dueDate, language: 'en', note: null, paymentInstructions: company.paymentInstructions };
}

export function mergeTerms(terms: InvoiceTerms, input: InvoiceTermsInput): InvoiceTerms {
  return pick({ ...terms, ...input }, ['issueDate', 'dueDate', 'language', 'note', 'paymentInstructions']);
}
