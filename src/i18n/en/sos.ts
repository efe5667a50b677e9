export const sos = {
  button: 'SOS',
  open: 'SOS, call for help',
  title: 'Call for help',
  role: {
    CONTROL: 'Control centre',
    POLICE: 'Police',
    HELPLINE: 'Highway helpline',
  },
  call: 'Call {{number}}',
  dialFailed: "The dialer didn't open. Dial {{number}} yourself.",
  readOut: 'Read this out when you call.',
  lookForStone: 'Tell them the number on the nearest km stone.',
  yourReport: 'Your report ({{type}}, {{time}})',
  share: 'Share my place',
  coordinates: 'Coordinates',
  roughCoordinates: 'Coordinates, within {{distance}}',
  oldCoordinates: 'Coordinates, {{age}}',
} as const;
