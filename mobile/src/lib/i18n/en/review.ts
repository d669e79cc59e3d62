export const review = {
  title: 'Review queue',
  decisionTitle: 'Review weigh-in',
  links: { weighIns: 'Review weigh-ins', disputes: 'Settle disputes', results: 'Review results' },
  waiting: '{{total}} waiting',
  queue: {
    submitted: {
      about: 'Nearest race deadline first. Athletes see when you open their evidence.',
      empty: 'Nothing to review',
      emptyHint: 'Weigh-ins appear here as athletes send them.',
    },
    approved: {
      about: 'Open one to revoke a mistake. Athletes see when you open their evidence.',
      empty: 'No current approvals',
      emptyHint: 'An approved weigh-in is listed here for its 30 days.',
    },
  },
  sent: 'Sent {{when}}',
  raceDue: 'Race due {{when}}',
  validUntil: 'Valid until {{day}}',
  claimed: 'Claimed weight',
  expectedCode: 'Expected code',
  change: '{{change}} since the last approval here',
  noEarlier: 'No earlier approval here',
  checklist:
    'Approve only if the display shows the claimed weight, the handwritten code matches, and both feet are on the scale.',
  reasonHint: 'The athlete will read this.',
  approve: { action: 'Approve', done: 'Approved for 30 days.' },
  reject: {
    action: 'Reject',
    title: 'Reject this weigh-in?',
    message: 'Say what was wrong, so that the next one can be approved.',
    confirm: 'Reject weigh-in',
    done: 'Weigh-in rejected.',
  },
  revoke: {
    action: 'Revoke approval',
    title: 'Revoke this approval?',
    message: 'Every score that used it is voided, and the wins it gave are undone. This is final.',
    confirm: 'Revoke and void scores',
    done: 'Approval revoked.',
  },
  tooLate: {
    title: 'Already decided',
    message:
      'Another reviewer decided first, or an earlier try of yours got through. That decision stands.',
  },
} as const;
