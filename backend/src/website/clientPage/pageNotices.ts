import { describeApproval, KIND_TEXTS } from '../../services/signatures/documentText';
import type { DocumentView } from '../../services/signatures/documentViews';

export interface PageNotice {
  tone: 'info' | 'success' | 'warning';
  title: string;
  message: string | null;
}

export const PREVIEW_NOTICE: PageNotice = {
  tone: 'info',
  title: 'This is a preview.',
  message: 'It isn’t counted as opened and can’t be signed. Send your client the link from the app.',
};

export const COMPANY_VISIT_NOTICE: PageNotice = {
  tone: 'info',
  title: 'This is your client’s page.',
  message: 'You’re signed in, so this visit isn’t counted as opened.',
};

export const OUTDATED_NOTICE: PageNotice = {
  tone: 'warning',
  title: 'This was updated after you opened it.',
  message: 'Nothing has been signed. Read the new version below, then sign again.',
};

/** Tells the client why the document takes no signature. Null for a draft and for a pending document. */
export function getStateNotice(view: DocumentView): PageNotice | null {
  const { kind, company } = view.snapshot;
  const subject = `This ${KIND_TEXTS[kind].noun}`;

  switch (view.state) {
    case 'draft':
    case 'pending':
      return null;
    case 'accepted':
    case 'approved':
      return { tone: 'success', title: `${subject} is ${view.state}. Thank you!`, message: describeApproval(view) };
    case 'superseded':
      return { tone: 'warning', title: `${subject} was replaced by a newer one.`, message: describeApproval(view) };
    case 'declined':
      return {
        tone: 'info',
        title: `${subject} was declined.`,
        message: `${company.name} has been told. If you change your mind, ask them to send it again.`,
      };
    case 'expired':
      return { tone: 'warning', title: `${subject} has expired.`, message: `Ask ${company.name} for an updated one.` };
    case 'withdrawn':
      return {
        tone: 'warning',
        title: `${subject} was withdrawn.`,
        message: `It can no longer be signed. Ask ${company.name} if you expected a new one.`,
      };
    case 'blocked':
      return {
        tone: 'warning',
        title: `${subject} can no longer be signed.`,
        message: `The job has moved on since it was sent. Ask ${company.name} for an update.`,
      };
  }
}
