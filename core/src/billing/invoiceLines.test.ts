import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../calendar';
import { buildDrawLine, buildTimeAndMaterialsLines } from './invoiceLines';

function createEntry(minuteCount: number, fields = {}) {
  const worker = { userId: 'luis', userName: 'Luis Ortega', billRateCents: 10_000 };
  return { id: 'entry', date: '2027-01-04', durationMs: minuteCount * MINUTE_MS, ...worker, ...fields };
}

function createReceipt(amountCents: number) {
  return { id: 'receipt', vendor: 'Paint Depot', date: '2027-01-05', amountCents };
}

describe('buildTimeAndMaterialsLines', () => {
  it('rounds a labor line once, from its total time', () => {
    const entries = [createEntry(50), createEntry(50), createEntry(50, { date: '2027-01-06' })];

    expect(buildTimeAndMaterialsLines({ entries, receipts: [] }, 0, 'en')).toMatchObject([
      { description: 'Labor, Luis Ortega, Jan 4 – 6', durationMs: 9_000_000, amountCents: 25_000 },
    ]);
  });

  it('gives each worker and rate a line', () => {
    const entries = [createEntry(60), createEntry(60, { billRateCents: 11_000 }), createEntry(30, { userId: 'dana' })];

    const lines = buildTimeAndMaterialsLines({ entries, receipts: [] }, 0, 'en');

    expect(lines.map((line) => line.amountCents)).toEqual([10_000, 11_000, 5000]);
  });

  it('marks up materials net of returns, and not labor', () => {
    const items = { entries: [createEntry(60)], receipts: [createReceipt(41_280), createReceipt(-6325)] };

    expect(buildTimeAndMaterialsLines(items, 15, 'en').slice(1)).toEqual([
      { kind: 'materials', description: 'Materials, Paint Depot, Jan 5', amountCents: 41_280 },
      { kind: 'materials', description: 'Returned materials, Paint Depot, Jan 5', amountCents: -6325 },
      { kind: 'markup', description: 'Markup on materials, 15% of $349.55', amountCents: 5243 },
    ]);
  });
});

describe('buildDrawLine', () => {
  it('names the percentage and the contract in the language of the invoice', () => {
    const draw = { amountCents: 300_000, contractPct: 30, contractValueCents: 1_000_000 };
    expect(buildDrawLine(draw, 'es').description).toBe('Pago por avance, 30% del contrato de $10,000.00');
  });
});
