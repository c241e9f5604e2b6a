import type { Request } from 'express';

// Cubot is a make of phone. iMessage names facebookexternalhit, and Signal names WhatsApp.
const LINK_PREVIEW_AGENT_PATTERN =
  /(?<!cu)bot\b|crawler|spider|preview|externalhit|^whatsapp|^viber|embedly|iframely|googlemessages|google-pagerenderer|web\/snippet|microsoft office/i;

export function isCompanyVisit(request: Request, companyId: string): boolean {
  return request.session?.actor.companyId === companyId;
}

/** False for a request that software made before anyone chose to read the page, and for the company's own view. */
export function isClientVisit(request: Request, companyId: string): boolean {
  const purposes = ['sec-purpose', 'purpose', 'x-purpose', 'x-moz'].map((name) => request.get(name)).join();
  return (
    request.method === 'GET' &&
    !/prefetch|preview/i.test(purposes) &&
    !LINK_PREVIEW_AGENT_PATTERN.test(request.get('user-agent') ?? '') &&
    !isCompanyVisit(request, companyId)
  );
}
