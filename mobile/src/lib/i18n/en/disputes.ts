export const disputes = {
  title: 'Disputes',
  empty: {
    title: 'No disputes to settle',
    hint: 'A result that an athlete disputes shows here, with both pieces.',
  },
  side: { challenger: 'Challenger', target: 'Target' },
  raisedBy: 'Raised by {{name}}, {{time}}',
  noReason: 'The reason is no longer available.',
  tie: 'Tie',
  noPiece: 'No piece that counts.',
  rule: 'Your ruling',
  reasonHint: 'Both athletes read this. Leave out names and weights.',
  settled: 'Dispute settled',
  ruling: {
    uphold: {
      title: 'Uphold the result',
      message: 'The result and the ranks stay as they are.',
      action: 'Uphold',
    },
    invalidateChallenger: {
      title: 'Invalidate the challenger’s piece',
      message: 'The challenge is decided again without it, and the ranks follow.',
      action: 'Invalidate',
    },
    invalidateTarget: {
      title: 'Invalidate the target’s piece',
      message: 'The challenge is decided again without it, and the ranks follow.',
      action: 'Invalidate',
    },
    void: {
      title: 'Void the challenge',
      message: 'Nobody wins. A challenger who climbed drops back below those they passed.',
      action: 'Void',
    },
  },
} as const;
