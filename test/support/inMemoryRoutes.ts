import { randomUUID } from 'node:crypto';
import { toIsoString } from '@finish-tally/core/calendar';
import { profileSchema, signInInputSchema, signInResultSchema } from '@finish-tally/core/schemas/auth';
import { companySchema } from '@finish-tally/core/schemas/company';
import { correctionRequestInputSchema, correctionRequestSchema } from '@finish-tally/core/schemas/correctionRequest';
import { clockEntrySchema, timeEntryUploadSchema } from '@finish-tally/core/schemas/timeEntry';
import { clockSnapshotSchema, clockSyncInputSchema } from '@finish-tally/core/schemas/timeLog';
import { generateEmail } from './fixtures';
import { TEST_TIME_ZONE } from './testTime';

const COMPANY = companySchema.parse({
  id: randomUUID(),
  name: 'Brightside Painting',
  timeZone: TEST_TIME_ZONE,
  weekStart: 1,
  overtimeRule: 'federal',
  otThresholdHours: 40,
  otMultiplier: 1.5,
  overtimeHistory: [],
  planStatus: 'active',
  trialEndsAt: '2027-01-01T06:00:00.000Z',
  workerLimit: 15,
});
const PROJECT = { id: randomUUID(), name: 'Maple St. repaint', address: null, status: 'active', isBuiltIn: false };
const RATES = [{ hourlyRateCents: 2000, effectiveFrom: '2020-01-01' }];

const NO_COORDINATES = { inLat: null, inLng: null, locAccuracyM: null, outLat: null, outLng: null, outAccuracyM: null };
const NO_FLAGS = { endedForLunch: false, isPaidBreak: false, needsReview: false, isEdited: false };
const ENTRY_DEFAULTS = { ...NO_COORDINATES, ...NO_FLAGS, clockOut: null, note: null, deletedAt: null };
const NO_DECISION = { status: 'pending', requested: null, decisionNote: null, decidedByName: null, decidedAt: null };
const REQUEST_DEFAULTS = { ...NO_DECISION, timeEntryId: null, original: null, reason: null, isFromOverlap: false };

export function buildInMemoryWorker(name: string) {
  return {
    id: randomUUID(),
    companyId: COMPANY.id,
    role: 'worker',
    name,
    email: generateEmail(),
    language: 'en',
    active: true,
  };
}

/**
 * The routes that the clock uses. Each parses its request and response with the core schemas and stores what it is
 * given. None applies a business rule: a test scripts each refusal as a fault.
 */
export function createInMemoryRoutes(server) {
  const toProfile = (user) => ({ user, company: COMPANY, publicUrl: server.url });

  return {
    'POST /auth/login'(body) {
      const { email } = signInInputSchema.parse(body);
      const user = server.users.find((candidate) => candidate.email === email);
      const token = randomUUID();
      server.sessions.set(token, user);
      return signInResultSchema.parse({ token, ...toProfile(user) });
    },
    'GET /me': (_body, user) => profileSchema.parse(toProfile(user)),
    'POST /clock/sync'(body, user) {
      clockSyncInputSchema.parse(body);
      const entries = [...server.entries.values()].filter(({ userId }) => userId === user.id);
      return clockSnapshotSchema.parse({ entries, rates: RATES, from: '2026-12-28', projects: [PROJECT] });
    },
    'POST /time-entries'(body, user) {
      const fields = { userId: user.id, projectName: PROJECT.name, syncedAt: toIsoString(server.nowMs) };
      const entry = clockEntrySchema.parse({ ...ENTRY_DEFAULTS, ...timeEntryUploadSchema.parse(body), ...fields });
      server.entries.set(entry.id, entry);
      return entry;
    },
    'POST /correction-requests'(body, user) {
      const fields = {
        userId: user.id,
        userName: user.name,
        projectName: PROJECT.name,
        createdAt: toIsoString(server.nowMs),
      };
      const request = correctionRequestSchema.parse({
        ...REQUEST_DEFAULTS,
        ...correctionRequestInputSchema.parse(body),
        ...fields,
      });
      server.correctionRequests.set(request.id, request);
      return request;
    },
  };
}
