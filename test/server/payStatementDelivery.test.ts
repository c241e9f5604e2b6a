import { beforeEach, describe, expect, it } from 'vitest';
import { addEntry, createCompany } from '../support/fixtures';
import { addWorkDays, issueStatement } from '../support/payrollFixtures';
import { readPdfPages } from '../support/readDocuments';
import { setUpTestServer, waitForMail } from '../support/setUpTestServer';

const server = await setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompany(server);
  await addWorkDays(company);
});

async function readStatementPdf({ id }) {
  return (await readPdfPages(await company.owner.download(`/pay-statements/${id}/pdf`))).join('\n');
}

describe('the PDF', () => {
  it('lists each rate and each day’s times, and says that it is gross pay', async () => {
    const text = await readStatementPdf(await issueStatement(company));

    expect(text).toContain('Overtime Jan 4 – 10 2:00 $30.00 $60.00');
    expect(text).toContain('Fri, Jan 8 Maple St. repaint 7:00 AM 5:00 PM 10:00');
    expect(text).toContain('This is gross pay, before taxes and deductions.');
  });

  it('names the company as it was when issued', async () => {
    const statement = await issueStatement(company);

    await company.owner.patch('/company', { name: 'Santos Finishes' });

    expect(await readStatementPdf(statement)).toContain('Brightside Painting');
  });

  it('is in the worker’s language when the office downloads it', async () => {
    await company.worker.patch('/me', { language: 'es' });

    expect(await readStatementPdf(await issueStatement(company))).toContain('Pago bruto $860.00');
  });

  it('prints 50 minutes at $100 as 0:50 and $83.33', async () => {
    company = await createCompany(server, { worker: { hourlyRateCents: 10_000 } });
    await addEntry(company, '2027-01-04 07:00', '07:50');

    expect(await readStatementPdf(await issueStatement(company))).toContain('0:50 $100.00 $83.33');
  });

  it('gives the date on which the statement was voided', async () => {
    const statement = await issueStatement(company);
    await company.owner.post(`/pay-statements/${statement.id}/void`);

    expect(await readStatementPdf(statement)).toMatch(/Voided:? Jan 8, 2027/);
  });
});

it('notifies the worker once of the issue and once of the void', async () => {
  const { id } = await issueStatement(company);
  await company.owner.post(`/pay-statements/${id}/void`);
  await company.owner.post(`/pay-statements/${id}/void`);

  const { items } = await company.worker.get('/notifications');

  expect(items.filter(({ path }) => path === `/pay-statements/${id}`)).toMatchObject([
    { type: 'pay_statement_voided' },
    { type: 'pay_statement_issued', title: 'Your pay statement is ready', body: 'Jan 4 – 10 · $860.00' },
  ]);
});

it('emails the PDF to a deactivated worker', async () => {
  await company.owner.delete(`/users/${company.worker.id}`);

  await issueStatement(company);

  const [attachment] = (await waitForMail(server, company.worker.email, /pay statement/)).attachments;
  expect(attachment.filename).toBe('Pay statement Luis Ortega 2027-01-10.pdf');
  expect((await readPdfPages(attachment.content))[0]).toContain('Gross pay $860.00');
});
