import { describe, expect, it } from 'vitest';
import { calculatePayApplication, SUMMARY_LINES } from './payApplicationFigures';

/** Each row holds columns C, D, E and F. Amounts are in dollars, as the sources print them. */
function calculateLines(rows: number[][], { workPct, storedPct, line7 }) {
  const sheetRows = rows.map(([scheduled, previous, current, stored], index) => ({
    rowId: String(index),
    description: '',
    changeOrderNumber: null,
    isNew: false,
    scheduledValueCents: scheduled * 100,
    previousWorkCents: previous * 100,
    previousStoredCents: 0,
    currentWorkCents: current * 100,
    storedMaterialsCents: stored * 100,
  }));
  const basis = { rows: sheetRows, previousCertificatesCents: line7 * 100 };
  const figures = calculatePayApplication(basis, sheetRows, {
    workRetainagePct: workPct,
    storedRetainagePct: storedPct,
  });
  return Object.fromEntries(SUMMARY_LINES.map(({ lineNumber, field }) => [`line${lineNumber}`, figures[field] / 100]));
}

// Figures from project.test.ts of https://github.com/habrevaya/open-trades-os
describe('open-trades-os', () => {
  const rows = [
    [60_000, 20_000, 10_000, 0],
    [40_000, 0, 8000, 2000],
  ];

  it('holds a separate rate on stored materials', () => {
    expect(calculateLines(rows, { workPct: 10, storedPct: 5, line7: 22_750 })).toMatchObject({
      line3: 100_000,
      line4: 40_000,
      line5: 3900,
      line6: 36_100,
      line8: 13_350,
      line9: 63_900,
    });
  });

  it('applies a reduced rate to all work to date', () => {
    expect(calculateLines(rows, { workPct: 5, storedPct: 5, line7: 22_750 })).toMatchObject({ line5: 2000 });
  });

  it('releases all retainage at a rate of zero', () => {
    const unchangedRows = [
      [60_000, 30_000, 0, 0],
      [40_000, 8000, 0, 2000],
    ];
    expect(calculateLines(unchangedRows, { workPct: 0, storedPct: 0, line7: 36_100 })).toMatchObject({ line8: 3900 });
  });
});

describe('PayAppPro', () => {
  // https://www.payapppro.com/examples/aia-g702-g703.php prints a balance of 132,500, which omits retainage.
  it('includes retainage in the balance to finish', () => {
    const rows = [
      [25_000, 25_000, 0, 0],
      [95_000, 40_000, 22_500, 0],
      [145_000, 0, 45_000, 0],
    ];
    expect(calculateLines(rows, { workPct: 10, storedPct: 10, line7: 0 })).toMatchObject({
      line3: 265_000,
      line4: 132_500,
      line5: 13_250,
      line6: 119_250,
      line8: 119_250,
      line9: 145_750,
    });
  });

  // https://github.com/PayAppPro/aia-pay-application-toolkit totals column E at 100,000; its rows sum to 109,000.
  it('totals ten rows with stored materials', () => {
    const rows = [
      [15_000, 15_000, 0, 0],
      [28_000, 12_000, 8000, 0],
      [95_000, 35_000, 22_000, 5000],
      [120_000, 30_000, 25_000, 15_000],
      [80_000, 0, 18_000, 0],
      [65_000, 0, 12_000, 4000],
      [52_000, 0, 9000, 0],
      [78_000, 0, 15_000, 6000],
      [110_000, 0, 0, 20_000],
      [34_000, 0, 0, 8000],
    ];
    expect(calculateLines(rows, { workPct: 10, storedPct: 10, line7: 82_800 })).toMatchObject({
      line3: 677_000,
      line4: 259_000,
      line5: 25_900,
      line6: 233_100,
      line8: 150_300,
      line9: 443_900,
    });
  });
});
