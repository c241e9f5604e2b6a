import {
  profileSchema,
  signInResultSchema,
  type InviteRedemptionInput,
  type Profile,
  type SignInInput,
} from '@finish-tally/core/schemas/auth';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import type { AppServices } from '../AppServices';
import { logFailure } from '../logFailure';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { createUserSession, type UserSession } from './createUserSession';

export type AuthState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; profile: Profile; session: UserSession };

/** Opens and ends the user's session. */
export class AuthService {
  readonly store = createStore<AuthState>(() => ({ status: 'loading' }));
  private readonly storedProfile: StoredValue<Profile>;
  private readonly api: ApiClient;
  private session: UserSession | null = null;

  constructor(private readonly services: AppServices) {
    this.storedProfile = createStoredValue(services.storage, 'profile', profileSchema);
    this.api = new ApiClient({ ...services, token: null });
  }

  /** With a stored token this needs no network, so the clock works from a cold start in airplane mode. */
  async restoreSession(): Promise<void> {
    const { authentication } = this.services;
    try {
      if (authentication.kind === 'cookie')
        return await this.openSession(await this.api.get('/me', profileSchema), null);

      const [token, profile] = await Promise.all([
        authentication.tokenStore.loadToken(),
        this.storedProfile.load().catch(logFailure),
      ]);
      if (token && profile) return await this.openSession(profile, token);
      this.showSignIn(false);
    } catch (error) {
      this.stopSession();
      if (error instanceof ApiError && [401, 403].includes(error.status ?? 0)) this.showSignIn(false);
      else this.store.setState({ status: 'failed', error }, true);
    }
  }

  signIn(input: SignInInput): Promise<void> {
    return this.requestSession('/auth/login', input);
  }

  redeemInvite(input: InviteRedemptionInput): Promise<void> {
    return this.requestSession('/auth/invite-redeem', input);
  }

  async signOut(): Promise<void> {
    const request = this.session?.api.post('/auth/logout', z.unknown());
    // Only the server can clear the cookie. A phone forgets its token at once, with or without a signal.
    if (this.services.authentication.kind === 'cookie') await request;
    else request?.catch(logFailure);
    await this.endSession(false);
  }

  /** Stops the session's timers, socket and writes, and leaves the stored data as it is. */
  stopSession(): void {
    this.session?.stop();
    this.session = null;
  }

  private async requestSession(path: string, input: object): Promise<void> {
    const { authentication } = this.services;
    const { token, ...profile } = await this.api.post(path, signInResultSchema, input);
    // In this order, an interruption never pairs one user's token with another's profile and queue.
    await this.storedProfile.remove();
    if (authentication.kind === 'token') await authentication.tokenStore.saveToken(token);
    await this.storedProfile.save(profile);
    await this.openSession(profile, token);
  }

  private async openSession(profile: Profile, token: string | null): Promise<void> {
    this.stopSession();
    const session = createUserSession(this.services, {
      userId: profile.user.id,
      token,
      onProfile: (latestProfile) => this.updateProfile(session, () => latestProfile),
      onApiError: (error) => this.handleApiError(session, error),
    });
    this.session = session;
    await session.start();
    this.store.setState({ status: 'signedIn', profile, session }, true);
  }

  private handleApiError(session: UserSession, error: ApiError): void {
    if (error.status === 401 && session === this.session) this.endSession(true).catch(logFailure);
    if (error.code === 'account_deactivated') {
      this.updateProfile(session, (profile) => ({ ...profile, user: { ...profile.user, active: false } }));
    }
  }

  private updateProfile(session: UserSession, update: (profile: Profile) => Profile): void {
    const state = this.store.getState();
    if (state.status !== 'signedIn' || session !== this.session) return;
    const profile = replaceEqualDeep(state.profile, update(state.profile));
    if (profile === state.profile) return;
    // Another browser tab replaced the session cookie.
    if (profile.user.id !== state.profile.user.id) return void this.restoreSession();

    this.store.setState({ ...state, profile }, true);
    this.storedProfile.save(profile).catch(logFailure);
  }

  private async endSession(isExpired: boolean): Promise<void> {
    const { authentication } = this.services;
    const { session } = this;
    this.stopSession();
    const tokenDeletion = authentication.kind === 'token' ? authentication.tokenStore.deleteToken() : undefined;
    await Promise.all([tokenDeletion, this.storedProfile.remove(), session?.removeCaches()]).catch(logFailure);
    this.showSignIn(isExpired);
  }

  private showSignIn(isExpired: boolean): void {
    const { authentication } = this.services;
    if (authentication.kind === 'cookie') authentication.openSignInPage();
    else this.store.setState({ status: 'signedOut', isExpired }, true);
  }
}
