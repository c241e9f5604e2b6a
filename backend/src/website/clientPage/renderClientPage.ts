import { getLocalDate } from '@finish-tally/core/calendar';
import { formatDate, formatInitials, formatMoney, formatNumber } from '@finish-tally/core/formatting';
import { calculateLineCents } from '@finish-tally/core/proposalTotals';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@finish-tally/core/schemas/fields';
import { compact } from 'es-toolkit';
import sharp from 'sharp';
import type { Dependencies } from '../../dependencies';
import { renderView } from '../../renderView';
import { getLetterhead } from '../../services/companies/branding';
import { formatEventTime, getDocumentTitle, KIND_TEXTS, listTotals } from '../../services/signatures/documentText';
import type { DocumentView } from '../../services/signatures/documentViews';
import { findClientEmail } from '../../services/signatures/signatureMail';
import { hashSnapshot } from '../../services/signatures/snapshots';
import { getStateNotice, type PageNotice } from './pageNotices';

/** Twice the size at which the page draws the logo. */
const LOGO_SIZE = { width: 288, height: 96, fit: 'inside' } as const;

export interface PageOptions {
  isPreview?: boolean;
  /** Shown unless the document's state has a notice of its own. */
  notice?: PageNotice;
  /** What the client submitted, and the names of the fields that were refused. */
  formValues?: Record<string, string>;
  invalidFields?: string[];
}

async function getLogoDataUrl(dependencies: Dependencies, view: DocumentView): Promise<string | null> {
  const { logo } = await getLetterhead(dependencies, view.document.companyId, view.snapshot.company);
  if (!logo) return null;
  const thumbnail = await sharp(logo).resize(LOGO_SIZE).flatten({ background: 'white' }).webp().toBuffer();
  return `data:image/webp;base64,${thumbnail.toString('base64')}`;
}

export async function renderClientPage(
  dependencies: Dependencies,
  view: DocumentView,
  { isPreview = false, notice, formValues = {}, invalidFields = [] }: PageOptions = {},
): Promise<string> {
  const { document, snapshot, state } = view;
  const { kind, company, date, validUntil } = snapshot;
  const formatDocumentDate = (localDate: string): string => formatDate(localDate, 'en', 'document');

  return renderView('clientPage/document', {
    ...snapshot,
    state,
    isPreview,
    formValues,
    invalidFields,
    path: isPreview ? `/p/preview/${document.previewToken}` : `/p/${document.publicToken}`,
    notice: getStateNotice(view) ?? notice,
    texts: KIND_TEXTS[kind],
    title: getDocumentTitle(snapshot),
    logoUrl: await getLogoDataUrl(dependencies, view),
    initials: formatInitials(company.name),
    companyDetails: compact([company.name, company.address, company.licenseNumber && `Lic. ${company.licenseNumber}`]),
    date: formatDocumentDate(date),
    validUntil: validUntil && formatDocumentDate(validUntil),
    today: formatDocumentDate(getLocalDate(dependencies.getNow(), company.timeZone)),
    lines: snapshot.lines.map((line) => ({
      description: line.description,
      calculation: line.quantity === 1 ? null : `${formatNumber(line.quantity)} × ${formatMoney(line.unitPriceCents)}`,
      amount: formatMoney(calculateLineCents(line)),
    })),
    totals: listTotals(snapshot),
    signature: document.signedAt && { name: document.signedName, time: formatEventTime(document.signedAt, snapshot) },
    documentVersion: hashSnapshot(snapshot),
    needsEmail: (await findClientEmail(dependencies.database, document)) === null,
    maxNameLength: MAX_NAME_LENGTH,
    maxMessageLength: MAX_NOTE_LENGTH,
  });
}
