export const race = {
  title: 'Race',
  close: 'Leave the race',
  simulated: 'Simulated monitor',
  none: {
    title: 'No race is running',
    hint: 'Start one from a challenge, a ladder’s time trial or Practice. Earlier ones are in My results.',
  },
  setup: {
    title: 'Setting up',
    hint: 'Keep the flywheel still, and press nothing on the monitor.',
    connecting: 'Connecting to the monitor',
    programming: 'Loading {{event}}',
    attempt: 'Attempt {{attempt}}',
    ready: 'Ready once the monitor confirms it',
  },
  failed: {
    otherMonitor: 'Choose another monitor',
    wrongMachine: {
      title: 'This is the wrong machine',
      advice: 'This event is {{event}}, and that monitor is on {{found}}.',
      found: { row: 'a rower', ski: 'a ski erg', bike: 'a bike', other: 'another kind of machine' },
    },
    silent: {
      title: 'The monitor sends nothing',
      advice: 'It connected but stayed silent. Turn Bluetooth off and on, then try again.',
    },
    noReply: {
      title: 'The monitor did not answer',
      advice: 'Close other erg apps, press Menu until the main menu shows, then try again.',
    },
    rejected: {
      title: 'The monitor refused the workout',
      advice:
        'Press Menu until the main menu shows, then try again. Old firmware may need updating.',
    },
    notConfirmed: {
      title: 'The monitor did not load the workout',
      advice: 'Press Menu until the main menu shows, then try again.',
    },
    alreadyMoving: {
      title: 'The flywheel is still turning',
      advice: 'A race starts from zero. Let the flywheel stop, then try again.',
    },
    linkLost: {
      title: 'The monitor was lost',
      advice: 'Wake the monitor, keep the phone beside it, then try again.',
    },
    unreachable: {
      title: 'The monitor could not be reached',
      advice: 'Press Connect on the monitor, and close any other app that is using it.',
    },
    tooOld: {
      title: 'This monitor cannot be raced on',
      advice: 'It lacks something that a race needs. Update its firmware, or use another monitor.',
    },
    bluetooth: {
      title: 'Bluetooth is not available',
      advice: 'Check that it is on, and that this app is allowed to use it.',
    },
  },
  ready: {
    title: 'Ready',
    wait: 'Wait',
    start: {
      row: 'The clock starts with your first stroke.',
      ski: 'The clock starts with your first pull.',
      bike: 'The clock starts when you pedal.',
    },
    monitor: 'Monitor {{serial}}',
    challengeTitle: 'Your first valid piece is final',
    challenge: 'A piece that fails a check, or that you stop early, can be raced again.',
    timeTrialTitle: 'Only your first valid time trial places you',
    timeTrial: 'Later ones change only your best score.',
  },
  live: {
    remaining: { distance: 'Metres to go', time: 'Time to go' },
    progress: 'Progress',
    averagePace: 'Average pace',
    averageWatts: 'Average watts',
    projected: { distance: 'Projected time', time: 'Projected metres' },
    wattsPerKg: 'Your W/kg',
    showWatts: 'Show watts',
    showPace: 'Show pace',
    finishing: 'Finished. Reading the monitor’s summary.',
    cannotPass: 'This piece can no longer pass',
    storageFailing: 'Storage is full. Keep the app open until this race has uploaded.',
  },
  link: {
    good: 'Link good',
    weak: '{{dropped}} dropped',
    lost: 'Link lost',
    reconnecting: 'Reconnecting',
    keepGoing: 'Keep going. At zero the race is incomplete.',
    holdOn: 'Wait for the link before you start.',
  },
  leave: {
    title: 'End this race?',
    message: 'It will be saved as incomplete, and will not count.',
    action: 'End race',
  },
  practice: {
    title: 'Practice',
    intro:
      'Race any event with the full checks and diagnostics. Nothing is uploaded, so it is the way to try a monitor before a challenge.',
    connect: 'Connect monitor',
  },
} as const;
