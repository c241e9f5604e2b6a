import { formatDate, formatMoney, formatNumber } from '@finish-tally/core/formatting';
import { calculateLineCents } from '@finish-tally/core/proposalTotals';
import { compact } from 'es-toolkit';
import type { Dependencies } from '../../dependencies';
import type { Download } from '../../documents/Download';
import type { Letterhead, PdfBlock, PdfDocument } from '../../documents/pdf/pdfTypes';
import type { DocumentSnapshot } from '../../models/signable';
import { getLetterhead } from '../companies/branding';
import { describeApproval, formatEventTime, getDocumentTitle, KIND_TEXTS, listTotals } from './documentText';
import type { DocumentState, DocumentView } from './documentViews';

const WATERMARKS: Partial<Record<DocumentState, string>> = {
  draft: 'DRAFT',
  expired: 'EXPIRED',
  declined: 'DECLINED',
  superseded: 'REPLACED',
};

function buildScopeBlock({ kind, lines }: DocumentSnapshot): PdfBlock {
  if (kind === 'change_order') {
    return { type: 'paragraph', heading: 'What changes', text: lines.map((line) => line.description).join('\n') };
  }
  return {
    type: 'table',
    columns: [
      { header: 'Description' },
      { header: 'Quantity', isNumeric: true },
      { header: 'Unit price', isNumeric: true },
      { header: 'Amount', isNumeric: true },
    ],
    rows: lines.map((line) => [
      line.description,
      formatNumber(line.quantity),
      formatMoney(line.unitPriceCents),
      formatMoney(calculateLineCents(line)),
    ]),
  };
}

function buildSignatureBlocks(view: DocumentView): PdfBlock[] {
  const { document, snapshot } = view;
  const { signedAt, signedName, signedIp, documentHash } = document;
  const statement = `By signing, the client agrees to the work, price and terms of this ${KIND_TEXTS[snapshot.kind].noun}.`;
  const signatureLines = [
    { label: 'Client signature', value: signedName },
    { label: 'Date', value: signedAt && formatEventTime(signedAt, snapshot) },
  ];
  const signatureBlock: PdfBlock = { type: 'signature', heading: 'Acceptance', statement, rows: [signatureLines] };
  if (!documentHash) return [signatureBlock];

  const auditLines = compact([
    signedIp && `Signed electronically from IP address ${signedIp}. Time zone: ${snapshot.company.timeZone}.`,
    `Document fingerprint (SHA-256): ${documentHash}`,
  ]);
  return [
    signedAt ? signatureBlock : { type: 'paragraph', heading: 'Approval', text: describeApproval(view) },
    { type: 'paragraph', text: auditLines.join('\n'), isFinePrint: true },
  ];
}

function buildPdfDocument(view: DocumentView, letterhead: Letterhead): PdfDocument {
  const { snapshot, state } = view;
  const { client, project, date, validUntil } = snapshot;
  const parties = compact([
    client && { label: 'Prepared for', name: client.name, lines: [client.address] },
    { label: 'Project', name: project.name, lines: [project.address] },
  ]);
  return {
    language: 'en',
    letterhead,
    title: getDocumentTitle(snapshot),
    details: compact([
      { label: 'Date', value: formatDate(date, 'en', 'document') },
      validUntil && { label: 'Valid through', value: formatDate(validUntil, 'en', 'document') },
    ]),
    watermark: WATERMARKS[state],
    blocks: [
      { type: 'parties', items: parties },
      buildScopeBlock(snapshot),
      { type: 'totals', items: listTotals(snapshot) },
      { type: 'paragraph', heading: 'Notes', text: snapshot.notes },
      { type: 'paragraph', heading: 'Terms', text: snapshot.terms },
      ...buildSignatureBlocks(view),
    ],
  };
}

export async function renderDocumentPdf(dependencies: Dependencies, view: DocumentView): Promise<Download> {
  const { kind, number, company, project } = view.snapshot;
  const letterhead = await getLetterhead(dependencies, view.document.companyId, company);
  return {
    fileName: `${KIND_TEXTS[kind].title} ${number} - ${project.name}.pdf`,
    content: await dependencies.documentRenderer.renderPdf(buildPdfDocument(view, letterhead)),
  };
}
