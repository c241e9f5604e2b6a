import { sum } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { getToday } from '@finish-tally/backend/services/auth/Actor';
import { renderReceiptImages, storeReceiptImages } from '@finish-tally/backend/services/receipts/receiptImages';
import { createOrLockReceipt, writeReceipt } from '@finish-tally/backend/services/receipts/receiptRows';
import { formatDate } from '@finish-tally/core/formatting';
import { applyPercentage } from '@finish-tally/core/money';
import { drawSeedReceipt, type PrintedLine } from './drawSeedReceipt';
import { backdateActor, type SeedContext, type SeedProjectName, type SeedUserName } from './SeedContext';

const SALES_TAX_PCT = 7.5;

/** Each item is its printed label with its price in cents. */
const PURCHASES = {
  exteriorPaint: { vendor: 'Midtown Paint Supply', items: { 'EXT SATIN 5GAL X6': 161_400, 'CAULK 12PK': 5388 } },
  wallPaint: { vendor: 'Midtown Paint Supply', items: { 'EGGSHELL 5GAL X3': 62_700, 'PRIMER 5GAL': 11_900 } },
  ceilingPaint: { vendor: 'Midtown Paint Supply', items: { 'CEILING 5GAL X2': 27_800, '9IN COVER 3PK': 1447 } },
  drywall: { vendor: 'Valley Drywall', items: { 'COMPOUND 4.5GAL X4': 8792, 'PANEL 4X8 X6': 9588, 'MESH TAPE': 897 } },
  trim: { vendor: 'Gem City Lumber', items: { 'POPLAR BASE X18': 51_840, 'BRAD NAILS 2IN': 1898 } },
  supplies: { vendor: 'Corner Hardware', items: { 'DROP CLOTH 9X12': 2499, 'TAPE 1.41IN': 1103, 'SAND SPONGE': 649 } },
  sprayTips: { vendor: 'Corner Hardware', items: { 'SPRAY TIP 517 X2': 6998, 'STRAINER 5GAL': 598 } },
  paintReturn: { vendor: 'Midtown Paint Supply', items: { 'RETURN SATIN 1GAL': -5884 } },
};

type SeedState = 'confirmed' | 'unconfirmed' | 'blank' | 'owed' | 'repaid';
type SeedReceipt = [daysAgo: number, SeedUserName, SeedProjectName, keyof typeof PURCHASES, SeedState];

/** Oldest first. Sam and Kim both filed the Oakview drywall, which makes a duplicate. */
const RECEIPTS: SeedReceipt[] = [
  [39, 'dana', 'hillcrest', 'exteriorPaint', 'confirmed'],
  [31, 'sam', 'library', 'wallPaint', 'confirmed'],
  [25, 'luis', 'hillcrest', 'supplies', 'repaid'],
  [22, 'kim', 'oakview', 'wallPaint', 'confirmed'],
  [17, 'joe', 'birch', 'trim', 'confirmed'],
  [11, 'luis', 'maple', 'wallPaint', 'confirmed'],
  [9, 'joe', 'unit12', 'drywall', 'confirmed'],
  [8, 'dana', 'maple', 'ceilingPaint', 'confirmed'],
  [4, 'sam', 'oakview', 'drywall', 'confirmed'],
  [4, 'kim', 'oakview', 'drywall', 'confirmed'],
  [3, 'luis', 'maple', 'paintReturn', 'confirmed'],
  [2, 'luis', 'maple', 'supplies', 'owed'],
  [1, 'kim', 'oakview', 'ceilingPaint', 'unconfirmed'],
  [1, 'sam', 'oakview', 'sprayTips', 'blank'],
];

/** Writes the reading's columns directly, so that seeding never waits for the reader. */
async function seedReceipt(
  { trx, mediaStorage, actors, projectIds }: SeedContext,
  [daysAgo, userName, projectName, purchaseName, state]: SeedReceipt,
): Promise<void> {
  const actor = backdateActor(actors[userName], daysAgo);
  const { vendor, items } = PURCHASES[purchaseName];
  const itemLines: PrintedLine[] = Object.entries(items);
  const subtotalCents = sum(Object.values(items));
  const taxCents = applyPercentage(subtotalCents, SALES_TAX_PCT);
  const totalCents = subtotalCents + taxCents;
  const lines: PrintedLine[] = [...itemLines, ['SUBTOTAL', subtotalCents], ['TAX', taxCents], ['TOTAL', totalCents]];
  const { image, amountRegion } = await drawSeedReceipt(vendor, formatDate(getToday(actor), 'en', 'withYear'), lines);

  const row = await createOrLockReceipt(trx, actor, { id: randomUUID() });
  const reading =
    state === 'blank'
      ? { candidateAmountsCents: JSON.stringify([totalCents, subtotalCents]) }
      : { candidateAmountsCents: `[${totalCents}]`, amountCents: totalCents, amountRegion, isReadingVerified: true };
  await writeReceipt(trx, row, {
    ...(await storeReceiptImages(mediaStorage, row, await renderReceiptImages(image, 0))),
    ...reading,
    projectId: projectIds[projectName],
    vendor,
    needsReview: state === 'unconfirmed',
    isReimbursable: state === 'owed' || state === 'repaid',
    repaidAt: state === 'repaid' ? actor.now.toISOString() : null,
    isLocked: state === 'repaid',
  });
}

export async function seedReceipts(context: SeedContext): Promise<void> {
  for (const receipt of RECEIPTS) await seedReceipt(context, receipt);
}
