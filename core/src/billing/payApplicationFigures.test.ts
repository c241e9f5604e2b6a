import { describe, expect, it } from 'vitest';
import { buildFirstBasis } from './payApplicationBasis';
import { calculatePayApplication, calculateWorkForPercentage, isRowInRange } from './payApplicationFigures';

function createBasis(valuesCents: number[], billedCents = 0) {
  const rows = valuesCents.map((scheduledValueCents, index) => ({
    id: String(index),
    description: '',
    scheduledValueCents,
  }));
  return buildFirstBasis({ rows, changeOrderRows: [] }, { billedCents, retainageHeldCents: 0 });
}

const rates = { workRetainagePct: 10, storedRetainagePct: 10 };

describe('buildFirstBasis', () => {
  it('spreads earlier billing without losing a cent', () => {
    expect(createBasis([500, 500, 500], 100).rows.map((row) => row.previousWorkCents)).toEqual([33, 34, 33]);
  });

  it('spreads nothing over a negative row', () => {
    expect(createBasis([600, -100, 400], 500).rows.map((row) => row.previousWorkCents)).toEqual([300, 0, 200]);
  });
});

describe('calculatePayApplication', () => {
  it('rounds retainage for each row', () => {
    const progress = ['0', '1'].map((rowId) => ({ rowId, currentWorkCents: 105 }));
    expect(calculatePayApplication(createBasis([500, 500]), progress, rates).retainageCents).toBe(22);
  });
});

describe('calculateWorkForPercentage', () => {
  it('deducts earlier work and stored materials', () => {
    const progress = [{ rowId: '0', currentWorkCents: 0, storedMaterialsCents: 100 }];
    const [row] = calculatePayApplication(createBasis([1000], 250), progress, rates).rows;
    expect(calculateWorkForPercentage(row, 60)).toBe(250);
  });
});

describe('isRowInRange', () => {
  it.each([
    { scheduled: 1000, work: 900, stored: 100, expected: true },
    { scheduled: 1000, work: 900, stored: 101, expected: false },
    { scheduled: 1000, work: -1, stored: 100, expected: false },
    { scheduled: 1000, work: 100, stored: -1, expected: false },
    { scheduled: -1000, work: -1000, stored: 0, expected: true },
    { scheduled: -1000, work: -1001, stored: 0, expected: false },
    { scheduled: -1000, work: 1, stored: 0, expected: false },
  ])('is $expected for work $work and stored $stored of $scheduled', ({ scheduled, work, stored, expected }) => {
    const progress = [{ rowId: '0', currentWorkCents: work, storedMaterialsCents: stored }];
    expect(isRowInRange(calculatePayApplication(createBasis([scheduled]), progress, rates).rows[0])).toBe(expected);
  });
});
