export const settings = {
  vehicleClass: 'Default vehicle class',
  units: 'Units',
  unit: {
    km: 'Kilometres',
    miles: 'Miles',
  },
  language: 'Language · भाषा',
  languageName: 'English',
  notifications: 'Notifications',
  permission: {
    unasked: 'Not turned on',
    granted: 'Allowed',
    denied: 'Blocked',
  },
  allowNotifications: 'Allow notifications',
  openPhoneSettings: 'Open phone settings',
  privacy: {
    title: 'This app collects no user data',
    noAccount: 'There is no account, no analytics and no tracking.',
    report:
      'A report holds its type, place and time, any text, photos and number that you add, and a random ID for this install. It is sent to the road operator only when you tap Submit.',
    public: 'Its place, text and photos may be public. Your phone number is not.',
    messages:
      'Messages and vehicle details go only to the control centre, with the same ID, when you send them.',
    handOver: 'An SMS or anything you share holds your place. You send it yourself, from another app.',
    speech: "Spoken warnings come from the phone's own speech engine, under its own settings.",
    map: 'Where the map view comes from Google, Google sees the area that you look at.',
  },
  erase: {
    button: 'Delete my local data',
    question: 'Delete your data from this phone?',
    unsent_one: '{{count}} report is unsent, or partly so. What is left will never reach the patrol.',
    unsent_other: '{{count}} reports are unsent, or partly so. What is left will never reach the patrol.',
    unconfirmed_one:
      '{{count}} report is unconfirmed. It may have arrived, and this does not call the patrol off. If not, it never will.',
    unconfirmed_other:
      '{{count}} reports are unsent or unconfirmed. Some may have arrived, and this does not call the patrol off. The rest never will.',
    noneUnsent: 'No reports are unsent.',
    consequence:
      'Your reports, messages, draft, photos, saved trips and install ID are erased, and speed alerts are switched off. Rates and language stay. The operator keeps what it has received.',
    confirm: 'Delete',
    done: 'Your data was deleted',
    failed: "Some data couldn't be deleted. Try again.",
  },
  roadData: 'Road data',
  fromOperator: 'From the road operator',
  tryPosition: {
    title: 'Try a position on the road',
    detail: 'The demo pretends that you are driving, in place of your real location.',
    where: 'Where to start',
    early: 'Near the start',
    middle: 'Halfway',
    late: 'Near the end',
    start: 'Start driving',
    running: 'Pretend drive',
    halt: 'Stop',
    walk: 'Walk back',
    turn: 'Turn round',
    loseGps: 'Lose GPS',
    stop: 'Use my real location',
  },
} as const;
