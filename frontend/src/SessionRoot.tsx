import type { Profile } from '@finish-tally/core/schemas/auth';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { FeedbackProvider } from './components/modals/FeedbackProvider';
import { SessionContext } from './contexts/SessionContext';
import type { FeatureRoutes } from './navigation/routeTypes';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { DeactivatedScreen } from './screens/auth/DeactivatedScreen';
import type { UserSession } from './services/session/createUserSession';

interface SessionRootProps {
  profile: Profile;
  session: UserSession;
  routes: FeatureRoutes[];
}

export function SessionRoot({ profile, session, routes }: SessionRootProps): ReactElement {
  const context = useMemo(
    () => ({
      ...session,
      ...profile,
      isOffice: profile.user.role !== 'worker',
      isReadOnly: profile.company.planStatus === 'lapsed',
    }),
    [session, profile],
  );

  return (
    <SessionContext value={context}>
      <QueryClientProvider client={session.queryClient}>
        <FeedbackProvider>
          {profile.user.active ? <SignedInNavigator key={profile.user.role} routes={routes} /> : <DeactivatedScreen />}
        </FeedbackProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
