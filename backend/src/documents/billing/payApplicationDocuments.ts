import { formatDate, formatMoney } from '@finish-tally/core/formatting';
import type { PayApplication } from '@finish-tally/core/schemas/payApplication';
import { compact } from 'es-toolkit';
import type { BillingParties } from '../../models/invoice';
import type { LabeledValue, Letterhead, PdfDocument, SignatureBlock, TotalsBlock } from '../pdf/pdfTypes';
import { toTableBlock } from '../pdf/toTableBlock';
import type { Workbook } from '../workbook/workbookTypes';
import {
  AIA_DISCLAIMER,
  buildChangeOrderTable,
  buildContinuationTable,
  listSummaryLines,
} from './payApplicationTables';

export interface PrintedApplication extends PayApplication {
  parties: BillingParties;
  /** Null on a draft. */
  issueDate: string | null;
}

const SIGNATURE_BLOCKS: SignatureBlock[] = [
  {
    type: 'signature',
    heading: 'Contractor',
    statement:
      'To the best of our knowledge, the work and stored materials listed here are as stated and follow the contract, and the amount on line 8 is now due.',
    rows: [[{ label: 'Signature' }, { label: 'Name and title' }, { label: 'Date' }]],
  },
  {
    type: 'signature',
    heading: 'Notary',
    statement: 'Signed and sworn before me by the person named above.',
    rows: [
      [{ label: 'State' }, { label: 'County' }, { label: 'Date' }],
      [{ label: 'Notary public' }, { label: 'Commission expires' }],
    ],
  },
  {
    type: 'signature',
    heading: 'Architect or general contractor',
    statement: 'We have reviewed this application and approve the amount below.',
    rows: [[{ label: 'Amount approved' }, { label: 'Signature' }, { label: 'Date' }]],
  },
];

function listDetails({ periodEnd, issueDate, invoiceNumber }: PrintedApplication): LabeledValue[] {
  return compact([
    { label: 'Period ending', value: formatDate(periodEnd, 'en', 'document') },
    issueDate !== null && { label: `Invoice #${invoiceNumber}`, value: formatDate(issueDate, 'en', 'document') },
  ]);
}

function getWatermark({ status }: PayApplication): string | undefined {
  return status === 'issued' ? undefined : status.toUpperCase();
}

function buildSummaryBlock(application: PayApplication): TotalsBlock {
  const items = listSummaryLines(application).map(({ lineNumber, label, amountCents }) => ({
    label: `${lineNumber}. ${label}`,
    value: formatMoney(amountCents),
    isEmphasized: lineNumber === '8',
  }));
  return { type: 'totals', heading: 'Summary', items };
}

export function buildPayApplicationDocument(application: PrintedApplication, letterhead: Letterhead): PdfDocument {
  const { client, project } = application.parties;
  const sheetHeading = `Continuation sheet: ${project.name}, through ${formatDate(application.periodEnd, 'en', 'document')}`;
  return {
    language: 'en',
    orientation: 'landscape',
    letterhead,
    title: `Pay application #${application.number}`,
    details: listDetails(application),
    watermark: getWatermark(application),
    blocks: [
      {
        type: 'columns',
        columns: [
          [
            {
              type: 'parties',
              items: compact([
                client && { label: 'To', name: client.name, lines: [client.address] },
                { label: 'Project', name: project.name, lines: [project.address] },
              ]),
            },
            buildSummaryBlock(application),
            { type: 'paragraph', text: AIA_DISCLAIMER, isFinePrint: true },
          ],
          [toTableBlock(buildChangeOrderTable(application), 'en'), ...SIGNATURE_BLOCKS],
        ],
      },
      { type: 'pageBreak' },
      { ...toTableBlock(buildContinuationTable(application), 'en'), heading: sheetHeading },
    ],
  };
}

export function buildPayApplicationWorkbook(application: PrintedApplication): Workbook {
  const { company, project } = application.parties;
  const titleRows = compact([
    `Pay application #${application.number}: ${project.name}`,
    company.name,
    ...listDetails(application).map(({ label, value }) => `${label}: ${value}`),
    getWatermark(application),
  ]);
  return {
    sheets: [
      {
        name: 'Summary',
        titleRows: [...titleRows, AIA_DISCLAIMER],
        columns: [
          { header: 'Line', type: 'text' },
          { header: 'Description', type: 'text' },
          { header: 'Amount', type: 'money' },
        ],
        rows: listSummaryLines(application).map(({ lineNumber, label, amountCents }) => [
          lineNumber,
          label,
          amountCents,
        ]),
      },
      { name: 'Continuation sheet', titleRows, ...buildContinuationTable(application) },
      { name: 'Change orders', titleRows, ...buildChangeOrderTable(application) },
    ],
  };
}
