import type { Dependencies } from '../../dependencies';
import { ValidationError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { enqueueMail } from '../mail/enqueueMail';
import { enqueueOperatorMail } from '../plans/planMail';
import { ACCOUNT_MAIL_TEXT } from './accountMail';

/** Ignores letter case, accents, spaces and punctuation, which phone keyboards alter. */
const nameCollator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** Deletes the owner's company with all of its rows and media. `confirmation` must be the company's name. */
export async function deleteCompany(
  { database, mediaStorage, settings }: Dependencies,
  owner: Actor,
  confirmation: string,
): Promise<void> {
  const { company, email, language } = owner;
  if (nameCollator.compare(confirmation, company.name) !== 0) {
    throw new ValidationError('confirmation_mismatch', `confirmation is not the name of company ${company.id}`);
  }

  await database.transaction(async (trx) => {
    // Every other table cascades from this row.
    await trx('companies').where({ id: company.id }).delete();
    await enqueueMail(trx, { to: email, language, ...ACCOUNT_MAIL_TEXT[language].companyDeleted(company.name) });
    if (company.planStatus === 'active') {
      await enqueueOperatorMail(trx, settings, owner, {
        subject: 'Company deleted',
        paragraphs: ['Its plan has ended, so stop billing it.'],
      });
    }
  });
  await mediaStorage.deleteCompanyFiles(company.id);
}
