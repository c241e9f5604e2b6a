import { notificationFilterSchema, notificationIdsSchema } from '@finish-tally/core/schemas/notification';
import { pageQuerySchema } from '@finish-tally/core/schemas/page';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireUser } from '../middleware/roles';
import {
  getNotificationSummary,
  listNotifications,
  markNotificationsDelivered,
  markNotificationsRead,
} from '../services/notifications/notificationInbox';
import { readOptionalBody } from './readOptionalBody';

export function createNotificationsRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/notifications', requireUser, async (request, response) => {
    response.json(await listNotifications(database, getActor(request), pageQuerySchema.parse(request.query)));
  });

  router.get('/notifications/summary', requireUser, async (request, response) => {
    response.json(await getNotificationSummary(database, getActor(request)));
  });

  router.post('/notifications/delivered', requireUser, async (request, response) => {
    const { ids } = notificationIdsSchema.parse(request.body);
    await markNotificationsDelivered(database, getActor(request), ids);
    response.status(204).end();
  });

  router.post('/notifications/read', requireUser, async (request, response) => {
    await markNotificationsRead(database, getActor(request), notificationFilterSchema.parse(readOptionalBody(request)));
    response.status(204).end();
  });

  return router;
}
