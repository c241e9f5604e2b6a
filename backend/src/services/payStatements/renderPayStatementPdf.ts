import type { Dependencies } from '../../dependencies';
import type { Download } from '../../documents/Download';
import { buildPayStatementDocument } from '../../documents/payroll/buildPayStatementDocument';
import type { PayStatementRow } from '../../models/payStatement';
import { getLetterhead } from '../companies/branding';
import { getCompanyRow } from '../companies/companies';
import { getUserRow } from '../users/userQueries';

/** The PDF is in the worker's language, whoever requests it. */
export async function renderPayStatementPdf(dependencies: Dependencies, statement: PayStatementRow): Promise<Download> {
  const { companyId, userId, userName, periodEnd } = statement;
  const { language } = await getUserRow(dependencies.database, companyId, userId);
  const { timeZone } = await getCompanyRow(dependencies.database, companyId);
  const letterhead = await getLetterhead(dependencies, companyId, statement.branding);
  const document = buildPayStatementDocument(statement, letterhead, language, timeZone);
  return {
    fileName: `${document.title} ${userName} ${periodEnd}.pdf`,
    content: await dependencies.documentRenderer.renderPdf(document),
  };
}
