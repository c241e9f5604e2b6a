import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireUser } from '../middleware/roles';
import { getMediaFile } from '../services/media/getMediaFile';

const keyParamsSchema = z.object({ key: z.string().max(200) });

export function createMediaRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/media/:key', requireUser, async (request, response) => {
    const { key } = keyParamsSchema.parse(request.params);
    const { content, mimeType } = await getMediaFile(dependencies, getActor(request), key);
    // A changed image gets a new key. Vary keeps a cached image from the next user of the same browser.
    response.set('Cache-Control', 'private, max-age=604800').vary('Authorization').vary('Cookie');
    response.type(mimeType).send(content);
  });

  return router;
}
