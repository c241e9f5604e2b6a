import { companyPatchSchema } from '@finish-tally/core/schemas/companySettings';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { getUploadedImage, receiveImage } from '../middleware/imageUpload';
import { limitUserRequests } from '../middleware/rateLimits';
import { requireOffice } from '../middleware/roles';
import { removeLogo, saveLogo } from '../services/companies/companyLogo';
import { getCompanySettings, updateCompanySettings } from '../services/companies/companySettings';

export function createCompanyRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();
  const limitUploads = limitUserRequests(database, 'imageUploadByUser');

  router.get('/company', requireOffice, async (request, response) => {
    response.json(await getCompanySettings(database, getActor(request)));
  });

  router.patch('/company', requireOffice, async (request, response) => {
    const patch = companyPatchSchema.parse(request.body);
    response.json(await database.transaction((trx) => updateCompanySettings(trx, getActor(request), patch)));
  });

  router.post('/company/logo', requireOffice, limitUploads, receiveImage, async (request, response) => {
    await saveLogo(dependencies, getActor(request), getUploadedImage(request));
    response.json(await getCompanySettings(database, getActor(request)));
  });

  router.delete('/company/logo', requireOffice, async (request, response) => {
    await removeLogo(database, getActor(request));
    response.status(204).end();
  });

  return router;
}
