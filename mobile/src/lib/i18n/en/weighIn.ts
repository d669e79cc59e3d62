export const weighIn = {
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
