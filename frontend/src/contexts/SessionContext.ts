import type { Profile } from '@finish-tally/core/schemas/auth';
import { createContext, use } from 'react';
import type { UserSession } from '../services/session/createUserSession';

export interface SessionContextValue extends UserSession, Profile {
  /** True for the owner and for office users. */
  isOffice: boolean;
  /** True while the company's plan has lapsed. */
  isReadOnly: boolean;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionContext');
  return session;
}
