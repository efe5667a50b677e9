import { Backend } from '../Backend';

const backend = new Backend(new URL('http://127.0.0.1/api'), { silenceMs: 8_000, totalMs: 120_000 });

/** What comes of a call whose reply is one byte after each pause, in seconds. */
async function outcomeAfter(pauses) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, { signal }) => {
    const start = (reply) => {
      signal.addEventListener('abort', () => reply.error(signal.reason));
      const send = ([pause, ...rest]) =>
        pause === undefined
          ? reply.close()
          : setTimeout(() => signal.aborted || (reply.enqueue(new Uint8Array(1)), send(rest)), pause * 1000);
      send(pauses);
    };
    return new Response(new ReadableStream({ start }));
  });
  const outcome = backend.call('/reference').then(
    ({ body }) => `${body.length} bytes`,
    ({ message }) => message,
  );
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it.each([
  ['waits for a reply that keeps arriving', Array(17).fill(7), '17 bytes'],
  ['gives up after 8 s of silence', [1, 9], 'Nothing came for 8 s, when the app gives up.'],
  [
    'gives up after 2 minutes in all',
    Array(18).fill(7),
    'No whole reply within 120 s, when the app gives up.',
  ],
])('%s', async (_, pauses, outcome) => {
  expect(await outcomeAfter(pauses)).toBe(outcome);
});
