export const alerts = {
  switch: 'Speed alerts',
  channel: 'Speed alerts and drive warnings',
  speed: 'Your speed',
  limit: 'Limit here',
  classUsed: 'Limit for {{vehicle}}. Of the classes on Plan and in Settings, the lower limit counts.',
  classOfDrive: 'Limit for {{vehicle}}, the class of your drive.',
  isOff: 'Switch on to hear a tone when you stay over the limit.',
  within: 'Within the limit',
  over: 'Over the limit',
  cannotJudge: "Can't check your speed. {{why}}",
  poorGps: 'The GPS signal is too weak',
  noLimit: 'No limit is known for this stretch',
  needsLocation: 'Speed alerts are off, because they need your location.',
  notification: {
    title: 'Slow down',
    body: 'You are at {{speed}}. The limit here is {{limit}}.',
  },
  service: {
    title: 'Speed alerts are on',
    body: 'Your speed and position stay on this phone.',
  },
  paused: {
    title: 'Speed alerts are paused',
    body: 'GPS is off, to save your battery. Open the app on the expressway to start them again.',
  },
  background: {
    on: 'Alerts also work behind other apps and with the screen off, until you leave the expressway.',
    notYet:
      'Alerts work only on screen for now. Open this app near the expressway, and they go on behind other apps.',
    off: 'Alerts work only while this app is on screen.',
    offer: 'Alert me behind other apps',
    question: 'Use location all the time?',
    explanation:
      'To warn you while the screen is off or another app is open, this app needs location set to "always". It uses it only during a drive or while speed alerts are on, and your speed and position never leave the phone.',
    confirm: 'Continue',
  },
  notices: {
    title: 'Notices',
    none: 'No notices',
    unavailable: "Notices aren't available",
    failed: "Couldn't check for notices.",
    unreadable_one: "{{count}} notice couldn't be read",
    unreadable_other: "{{count}} notices couldn't be read",
    wholeRoad: 'Whole road',
    until: 'until {{when}}',
  },
} as const;
