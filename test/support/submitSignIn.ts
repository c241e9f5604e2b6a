import { fillField, pressControl } from './createTestPhone';
import { TEST_PASSWORD } from './fixtures';

/** Fills and submits the Sign in screen. */
export async function submitSignIn(email: string, password = TEST_PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}
