import { uniqBy } from 'es-toolkit';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { assertSameOrigin } from '../middleware/authentication';
import { toApiError } from '../middleware/errorHandler';
import type { Settings } from '../settings';
import { getPageLanguage, PAGE_TEXT } from './pageLanguage';
import type { PageText } from './text/en';

/** Messages by field name. The key `form` holds a message about the whole form. */
type FormErrors = Record<string, string>;

declare module 'express-serve-static-core' {
  interface Locals {
    rejectedForm?: { path: string; values: Record<string, string>; errors: FormErrors };
  }
}

/** The submitted values that a page can show again. */
export const formValuesSchema = z.record(z.string(), z.string()).catch({});

export type PageHandler = (request: Request, response: Response) => void | Promise<void>;

function describeIssue(issue: z.core.$ZodIssue, { formErrors }: PageText): string {
  if (issue.code === 'too_big') return formErrors.tooLong(Number(issue.maximum));
  if (issue.code === 'too_small' && issue.minimum > 1) return formErrors.tooShort(Number(issue.minimum));
  if (issue.code === 'invalid_format' && issue.format === 'email') return formErrors.emailInvalid;
  return issue.code === 'custom' ? formErrors.invalid : formErrors.required;
}

/** Returns null for an error that the user cannot resolve within the form. */
function describeError(error: unknown, text: PageText): FormErrors | null {
  if (error instanceof z.ZodError) {
    const firstIssues = uniqBy(error.issues, ({ path }) => path[0]);
    return Object.fromEntries(
      firstIssues.map((issue) => [String(issue.path[0] ?? 'form'), describeIssue(issue, text)]),
    );
  }

  const { code, details } = toApiError(error);
  switch (code) {
    case 'invalid_credentials':
      return { password: text.formErrors.invalidCredentials };
    case 'password_incorrect':
      return { currentPassword: text.formErrors.passwordIncorrect };
    case 'email_in_use':
      return { email: text.formErrors.emailInUse };
    case 'confirmation_mismatch':
      return { confirmation: text.formErrors.confirmationMismatch };
    case 'rate_limited':
      return { form: text.formErrors.rateLimited(Math.ceil(Number(details.retryAfterSeconds) / 60)) };
    default:
      return null;
  }
}

/** Checks the origin and runs `submitForm`. If that rejects the input, `showPage` shows it again with its errors. */
export function handleForm(settings: Settings, showPage: PageHandler, submitForm: PageHandler): RequestHandler[] {
  const handleSubmission: RequestHandler = async (request, response) => {
    assertSameOrigin(request, settings.publicUrl);
    try {
      await submitForm(request, response);
    } catch (error) {
      const errors = describeError(error, PAGE_TEXT[getPageLanguage(request)]);
      if (!errors) throw error;
      response.locals.rejectedForm = { path: request.path, values: formValuesSchema.parse(request.body), errors };
      await showPage(request, response.status(toApiError(error).status));
    }
  };
  return [express.urlencoded({ limit: '16kb' }), handleSubmission];
}
