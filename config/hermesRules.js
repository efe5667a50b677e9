// What Node and Chromium have, so that every test passes, and a phone does not. Read from the source of
// Hermes 250829098.0.17, which React Native 0.86 ships, less what React Native and Expo fill in.
const message = 'Phones run Hermes, which lacks this.';

const METHODS = [
  'toSorted',
  'getOrInsert',
  'getOrInsertComputed',
  'toBase64',
  'toHex',
  'transferToFixedLength',
  // React Native's AbortSignal is an old polyfill.
  'throwIfAborted',
];
const STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['rawJSON', 'isRawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['dispose', 'asyncDispose'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const NAMESPACES = ['Atomics', 'crypto', 'Iterator', 'Temporal', 'WebAssembly'];
const CLASSES = [
  'AsyncDisposableStack',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'SharedArrayBuffer',
];
const ITERATOR_HELPERS = [
  'drop',
  'every',
  'filter',
  'find',
  'flatMap',
  'forEach',
  'map',
  'reduce',
  'some',
  'take',
  'toArray',
];

const oneOf = (names) => `/^(${names.join('|')})$/`;
const ITERATOR = `:matches([object.callee.property.name=${oneOf(['keys', 'values', 'entries'])}][object.arguments.length=0], [object.callee.property.name='matchAll'])`;

module.exports = {
  'no-restricted-properties': [
    'error',
    ...METHODS.map((property) => ({ property, message })),
    ...Object.entries(STATICS).flatMap(([object, names]) =>
      names.map((property) => ({ object, property, message })),
    ),
    ...NAMESPACES.map((object) => ({ object, message })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: `NewExpression[callee.name=${oneOf(CLASSES)}]`, message },
    {
      selector: `MemberExpression[property.name=${oneOf(ITERATOR_HELPERS)}]${ITERATOR}`,
      message: `${message} Spread the iterator into an array first.`,
    },
  ],
};
