export const connect = {
  title: 'Connect monitor',
  kind: { challenge: 'Challenge with {{name}}', timeTrial: 'Time trial', practice: 'Practice' },
  raceBy: 'Upload by {{time}}',
  rule: {
    challenge: 'Your first valid piece is final. One that fails a check can be raced again.',
    placement: 'Your first valid piece is final: it places you on the ladder.',
    placed: 'You are already placed, so this piece can change only your best score.',
    practice: 'Full checks and diagnostics. Nothing is uploaded.',
  },
  pastDeadline: {
    title: 'The deadline has passed',
    message: 'Unless this device’s clock is wrong, a piece raced now will not count.',
  },
  alreadyWaiting: {
    title: 'A valid piece is waiting to upload',
    message: 'It is sent first, and once scored it is final. Another piece would not replace it.',
  },
  storageFull: {
    title: 'There is no room to save a race',
    message:
      'Free some storage, or go online so that waiting races upload. Until then a new piece is lost if the app closes before it has uploaded.',
    action: 'Race anyway',
  },
  closed: {
    title: 'There is nothing to race here',
    notAccepted: 'This challenge has not been accepted yet.',
    over: 'This challenge is over.',
    hasRaced: 'You have already raced this challenge, and your first valid piece is final.',
    notEntered: 'Join the ladder before you race a time trial on it.',
    noSuchEvent: 'This is not an event that a monitor can race.',
    back: 'Go back',
  },
  monitors: 'Monitors nearby',
  monitor: 'Monitor {{suffix}}',
  unnamed: 'Monitor',
  lastUsed: 'Last used',
  wrongMachine: 'Wrong machine for this event',
  signal: { weak: 'Weak signal', fair: 'Fair signal', strong: 'Strong signal' },
  searching: 'Looking for monitors',
  nothingFound: 'No monitor found yet',
  nothingFoundHint: 'A monitor that another app or watch is using stays hidden. Close that app.',
  onMonitor: 'On the monitor',
  steps: {
    wake: 'Press Menu to wake it.',
    wireless: 'Press Connect. On older firmware: More Options, then Turn Wireless ON.',
    pick: 'Pick the monitor whose serial matches its screen.',
  },
  find: 'Find monitor',
  problem: {
    permissionDenied: {
      title: 'Allow Bluetooth',
      message:
        'A race is recorded from the monitor over Bluetooth. Allow Bluetooth or Nearby devices in the settings. Android 11 and earlier call it Location; your location is never read.',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      message: 'Turn it on, and the search starts by itself.',
    },
    locationOff: {
      title: 'Location is off',
      message:
        'This version of Android finds Bluetooth devices only while Location is on. Your location is never read.',
    },
    unsupported: {
      title: 'This device cannot use Bluetooth',
      message: 'Racing needs Bluetooth Low Energy. Sign in on another phone to race.',
    },
    browserUnsupported: {
      title: 'This browser cannot use Bluetooth',
      message:
        'Race in the phone app, or in Chrome or Edge on Android or on a computer that has Bluetooth.',
    },
    browserDenied: {
      title: 'Allow Bluetooth',
      message:
        'A race is recorded from the monitor over Bluetooth. Allow it in the browser’s settings for this site.',
    },
    searchFailed: {
      title: 'The search stopped',
      message: 'Wait a moment and try again. If it keeps stopping, turn Bluetooth off and on.',
    },
  },
  simulator: {
    title: 'No machine at hand',
    name: 'Simulated monitor',
    practice: 'It races by itself, to show how a race goes',
    demo: 'In the demo its pieces count',
    effort: 'Effort',
    watts: '{{watts}} W',
    runsFast: 'Run fast',
    runsFastHint: '{{factor}} times real time',
    dropsPackets: 'Drop {{percent}}% of packets',
    losesLink: 'Lose the link',
  },
  upload: {
    done: '{{title}} uploaded',
    notCounted: '{{title}} uploaded, but it does not count',
    refused: '{{title}} was not accepted. {{reason}}',
  },
} as const;
