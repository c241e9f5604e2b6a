import { sumBy } from 'es-toolkit/math';
import { divideAndRound } from '../money';
import type { BasisRow, PayApplicationBasis, PayApplicationFigures } from '../schemas/payApplication';
import type { ScheduleOfValues } from '../schemas/scheduleOfValues';

type Schedule = Pick<ScheduleOfValues, 'rows' | 'changeOrderRows'>;

/** The project's opening balance and invoices before its first application. */
interface EarlierBilling {
  billedCents: number;
  retainageHeldCents: number;
}

function buildUnbilledRows({ rows, changeOrderRows }: Schedule): BasisRow[] {
  const baseRows = rows.map((row) => ({ ...row, changeOrderNumber: null }));
  return [...baseRows, ...changeOrderRows].map(({ id, ...row }) => ({
    ...row,
    rowId: id,
    isNew: true,
    previousWorkCents: 0,
    previousStoredCents: 0,
  }));
}

/** Spreads `billedCents` over column D of the positive rows. Rounding the running total makes the shares sum exactly. */
function spreadEarlierBilling(rows: BasisRow[], billedCents: number): BasisRow[] {
  const getWeight = (row: BasisRow): number => Math.max(0, row.scheduledValueCents);
  const totalWeight = sumBy(rows, getWeight);
  if (totalWeight === 0) return rows;

  const getShareCents = (weight: number): number =>
    divideAndRound(BigInt(billedCents) * BigInt(weight), BigInt(totalWeight));
  let runningWeight = 0;
  return rows.map((row) => {
    const allocatedCents = getShareCents(runningWeight);
    runningWeight += getWeight(row);
    return { ...row, previousWorkCents: getShareCents(runningWeight) - allocatedCents };
  });
}

export function buildFirstBasis(schedule: Schedule, earlier: EarlierBilling): PayApplicationBasis {
  return {
    rows: spreadEarlierBilling(buildUnbilledRows(schedule), earlier.billedCents),
    previousCertificatesCents: earlier.billedCents - earlier.retainageHeldCents,
  };
}

export function buildNextBasis(schedule: Schedule, previous: PayApplicationFigures): PayApplicationBasis {
  const previousRows = new Map(previous.rows.map((row) => [row.rowId, row]));
  const rows = buildUnbilledRows(schedule).map((row) => {
    const previousRow = previousRows.get(row.rowId);
    if (!previousRow) return row;
    return {
      ...row,
      isNew: false,
      previousWorkCents: previousRow.previousWorkCents + previousRow.currentWorkCents,
      previousStoredCents: previousRow.storedMaterialsCents,
    };
  });
  return { rows, previousCertificatesCents: previous.earnedLessRetainageCents };
}
