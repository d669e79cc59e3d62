export const weighIn = {
  title: 'Weigh-in',
  kg: '{{figure}} kg',
  lb: '{{figure}} lb',
  unit: { kg: 'kg', lb: 'lb' },
  state: { submitted: 'Waiting', approved: 'Approved', rejected: 'Rejected', expired: 'Expired' },
  platform: 'Platform',
  current: {
    title: 'Verified weight',
    everywhere: 'Counts on every ladder until {{time}}.',
    inGym: 'Counts on the ladders of {{gym}} until {{time}}.',
    none: 'None yet',
    expired: 'Expired {{time}}',
    why: 'Power-to-Weight pieces need an approved weigh-in. It holds for 30 days.',
    rejected: 'Your last weigh-in was rejected ({{place}})',
  },
  new: 'New weigh-in',
  sendTo: 'Send to',
  audience: {
    title: 'Who will see it',
    platform:
      'You and the platform’s reviewers. It counts on every ladder. Other athletes see only your W/kg.',
    gym: 'You and the gym’s admins, now {{names}}. It counts only on that gym’s ladders. Other athletes see only your W/kg.',
  },
  obstacle: {
    waiting: {
      title: 'Yours is waiting for review',
      message:
        'You can send another here once it is decided. To replace it now, open it above and delete it.',
    },
    noReviewer: {
      title: 'Nobody there can review it',
      message: 'You are the gym’s only admin. Send it to the platform, which counts there too.',
    },
  },
  code: {
    label: 'Code of the day',
    hint: 'Write it on paper and lay it by the scale.\nUse it once, by {{time}}.',
    changedTitle: 'Your code has changed',
    changed: 'This photo was taken for {{old}}, which no longer counts. Retake it with {{code}}.',
  },
  guide: {
    drawing: 'A good photo, from above: the code on paper, the scale’s display and two feet.',
    code: 'The code, written by hand',
    display: 'The display, easy to read',
    feet: 'Both feet on the scale',
    nothingElse: 'Nothing else: no face or body',
  },
  photo: {
    label: 'Photo of the scale',
    take: 'Take photo',
    retake: 'Retake photo',
    needed: 'Take a photo of the scale with the code first.',
    deniedTitle: 'The camera is not allowed',
    denied:
      'A reviewer needs a photo of your scale. Allow the camera in settings, then come back. The photo is not saved to your library.',
    failed: 'No photo came back that could be read. Try again, with a JPEG, PNG or WebP picture.',
  },
  zoom: {
    in: 'Zoom in',
    out: 'Zoom out',
    pinch: 'Pinch to look closer.',
    drag: 'Drag to move around.',
  },
  weight: {
    label: 'Weight on the display',
    unit: 'Unit',
    hint: 'Exactly as the scale shows it.',
    sentAs: 'Will be sent as {{weight}}.',
  },
  send: 'Send for review',
  goesTo: { platform: 'To the platform’s reviewers', gym: 'To the admins of {{gym}}' },
  sent: 'Weigh-in sent for review.',
  unconfirmed:
    'The server did not confirm it. Your photo and weight are still here. Send again: it cannot count twice.',
  history: 'History',
  detail: {
    title: 'Your weigh-in',
    reason: 'Why it was rejected',
    place: 'Sent to',
    submittedAt: 'Sent',
    reviewedAt: 'Decided',
    expiresAt: 'Expiry',
    photo: 'Photo',
    showPhoto: 'Show photo',
    photoKept: 'It is deleted 30 days after the weigh-in is rejected or expires.',
    photoGone: 'The photo has been deleted.',
    openings: 'Opened by',
    unopened: 'Nobody else has opened it.',
    missing: 'This weigh-in is gone',
    missingHint: 'It was deleted. Go back to send a new one.',
  },
  erase: {
    action: 'Delete weigh-in',
    title: 'Delete this weigh-in?',
    cost: 'The weight and the photo are deleted for good. Any scores that it gave stay.',
    costOfApproved:
      'The weight and the photo are deleted for good. Scores that it gave stay, but it will score no new piece.',
    confirm: 'Delete',
    done: 'Weigh-in deleted.',
  },
  need: {
    start: 'Weigh in',
    see: 'See your weigh-in',
    missing: {
      title: 'You have no verified weight',
      message: 'A piece on this ladder scores only if a weigh-in was approved before you start.',
    },
    waiting: {
      title: 'Your weigh-in is waiting for review',
      message: 'Race after it is approved. A piece started before then is stored but not scored.',
    },
    expiring: {
      title: 'Your verified weight runs out soon',
      message: 'A piece started after {{time}} is not scored unless you weigh in again.',
    },
    renewing: {
      title: 'Your verified weight runs out soon',
      message: 'It holds until {{time}}. Your new weigh-in is waiting for review.',
    },
  },
} as const;
