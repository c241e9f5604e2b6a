export const proposals = {
  mail: {
    emails: 'Emails',
    recipient: 'Send to',
    replyHint: 'Replies go to the owner’s email.',
    send: 'Send email',
    wasQueued: 'Sending to {{email}}',
    failureHelp: 'An email hasn’t gone out. We’ll keep trying. Check the address, or send it again.',
    status: { queued: 'Sending', sent: 'Emailed', failed: 'Not delivered' },
  },
  errors: {},
};
