import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { formatDate, formatDateRange, formatMoney, formatNumber, type Language } from '../formatting';
import { applyPercentage } from '../money';
import { priceDuration } from '../pricing/priceWeek';
import type { InvoiceLine } from '../schemas/invoice';
import type { BillableItems, UnbilledEntry, UnbilledReceipt } from '../schemas/projectBilling';

const LINE_LABELS = {
  en: {
    draw: 'Progress payment',
    contractShare: (percentage: string, contract: string) => `${percentage}% of the ${contract} contract`,
    labor: 'Labor',
    materials: 'Materials',
    returnedMaterials: 'Returned materials',
    markup: (percentage: string, cost: string) => `Markup on materials, ${percentage}% of ${cost}`,
  },
  es: {
    draw: 'Pago por avance',
    contractShare: (percentage: string, contract: string) => `${percentage}% del contrato de ${contract}`,
    labor: 'Mano de obra',
    materials: 'Materiales',
    returnedMaterials: 'Materiales devueltos',
    markup: (percentage: string, cost: string) => `Recargo sobre materiales, ${percentage}% de ${cost}`,
  },
};

interface Draw {
  amountCents: number;
  contractPct: number | null;
  contractValueCents: number;
}

export function buildDrawLine({ amountCents, contractPct, contractValueCents }: Draw, language: Language): InvoiceLine {
  const labels = LINE_LABELS[language];
  const share = contractPct && labels.contractShare(formatNumber(contractPct), formatMoney(contractValueCents));
  return { kind: 'contract', description: share ? `${labels.draw}, ${share}` : labels.draw, amountCents };
}

/** One line for each worker and rate, priced from its total time, so that hours times rate gives the printed amount. */
function buildLaborLines(entries: UnbilledEntry[], language: Language): InvoiceLine[] {
  const groups = Object.values(groupBy(entries, (entry) => `${entry.userId} ${entry.billRateCents}`));
  return groups.flatMap((group) => {
    const [firstEntry] = group;
    const lastEntry = group.at(-1);
    if (!firstEntry?.billRateCents || !lastEntry) return [];

    const { userName, billRateCents } = firstEntry;
    const durationMs = sumBy(group, (entry) => entry.durationMs);
    const dates = formatDateRange({ from: firstEntry.date, to: lastEntry.date }, language);
    return {
      kind: 'labor',
      description: `${LINE_LABELS[language].labor}, ${userName}, ${dates}`,
      durationMs,
      billRateCents,
      amountCents: priceDuration(durationMs, billRateCents),
    };
  });
}

function buildMaterialLines(receipts: UnbilledReceipt[], markupPct: number, language: Language): InvoiceLine[] {
  const labels = LINE_LABELS[language];
  const lines = receipts.map(({ vendor, date, amountCents }): InvoiceLine => {
    const label = amountCents < 0 ? labels.returnedMaterials : labels.materials;
    const description = [label, vendor, formatDate(date, language, 'monthDay')].filter(Boolean).join(', ');
    return { kind: 'materials', description, amountCents };
  });

  const costCents = sumLines(lines);
  const markupCents = applyPercentage(costCents, markupPct);
  if (markupCents === 0) return lines;
  const description = labels.markup(formatNumber(markupPct), formatMoney(costCents));
  return [...lines, { kind: 'markup', description, amountCents: markupCents }];
}

/** Each worker's entries must be in date order. An entry without a bill rate gets no line. */
export function buildTimeAndMaterialsLines(items: BillableItems, markupPct: number, language: Language): InvoiceLine[] {
  return [...buildLaborLines(items.entries, language), ...buildMaterialLines(items.receipts, markupPct, language)];
}

export function sumLines(lines: InvoiceLine[]): number {
  return sumBy(lines, (line) => line.amountCents);
}

export function selectItems({ entries, receipts }: BillableItems, itemIds: ReadonlySet<string>): BillableItems {
  return {
    entries: entries.filter(({ id }) => itemIds.has(id)),
    receipts: receipts.filter(({ id }) => itemIds.has(id)),
  };
}

export function listItemIds({ entries, receipts }: BillableItems): string[] {
  return [...entries, ...receipts].map(({ id }) => id);
}
