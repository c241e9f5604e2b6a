import { compact } from 'es-toolkit';
import type { Dependencies } from '../../dependencies';
import type { Letterhead } from '../../documents/pdf/pdfTypes';
import { NotFoundError } from '../../errors';
import type { Branding } from '../../models/company';
import type { MailBrand } from '../mail/renderMail';
import { getCompanyRow } from './companies';

type BrandingDependencies = Pick<Dependencies, 'database' | 'mediaStorage'>;

/** Without `snapshot`, the letterhead is the company's current one. */
export async function getLetterhead(
  { database, mediaStorage }: BrandingDependencies,
  companyId: string,
  snapshot?: Branding,
): Promise<Letterhead> {
  const { name, logoKey, address, phone, licenseNumber } = snapshot ?? (await getCompanyRow(database, companyId));
  return {
    name,
    address,
    phone,
    licenseNumber,
    logo: logoKey ? await mediaStorage.readFile(companyId, logoKey) : null,
  };
}

/** Replies go to the owner. */
export async function getMailBrand(dependencies: BrandingDependencies, companyId: string): Promise<MailBrand> {
  const { name, logo, address, phone, licenseNumber } = await getLetterhead(dependencies, companyId);
  const owner = await dependencies.database('users').where({ companyId, role: 'owner' }).first('email');
  if (!owner) throw new NotFoundError('Owner of company', companyId);
  return {
    name,
    logo,
    contactLines: compact([address, phone, licenseNumber && `Lic. ${licenseNumber}`]),
    replyAddress: owner.email,
  };
}
