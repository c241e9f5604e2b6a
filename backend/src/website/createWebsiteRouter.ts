import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createAccountRouter } from './accountRouter';
import { createInviteRouter } from './inviteRouter';
import { createOwnerRouter } from './ownerRouter';
import { createPasswordResetRouter } from './passwordResetRouter';
import { createSignInRouter } from './signInRouter';
import { createSignUpRouter } from './signUpRouter';

export function createWebsiteRouter(dependencies: Dependencies): Router {
  return Router().use(
    createSignUpRouter(dependencies),
    createSignInRouter(dependencies),
    createPasswordResetRouter(dependencies),
    createInviteRouter(dependencies),
    createAccountRouter(dependencies),
    createOwnerRouter(dependencies),
  );
}
