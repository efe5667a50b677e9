import { sentenceFor, spokenDistance } from '../driveWords';
import { formatFor } from '../format';

const [english, hindi, miles] = [formatFor('en', 'km'), formatFor('hi', 'km'), formatFor('en', 'miles')];

test.each([
  [40, '50 metres', '50 मीटर', '50 yards'],
  [580, '600 metres', '600 मीटर', '600 yards'],
  [940, '900 metres', '900 मीटर', 'half a mile'],
  [960, '1 kilometre', '1 किलोमीटर', 'half a mile'],
  [1_600, 'one and a half kilometres', 'डेढ़ किलोमीटर', '1 mile'],
  [2_450, 'two and a half kilometres', 'ढाई किलोमीटर', 'one and a half miles'],
  [2_830, '3 kilometres', '3 किलोमीटर', '2 miles'],
  [14_400, '14 kilometres', '14 किलोमीटर', '9 miles'],
])('%s m is said as a passenger would say it', (metres, ...said) => {
  expect([english, hindi, miles].map((format) => spokenDistance(metres, format))).toEqual(said);
});

const place = { name: 'Mysuru (Outer Ring Road)', nameHi: 'मैसूरु (आउटर रिंग रोड)' };
const notice = { title: 'Left lane closed.', body: 'Keep right' };

test.each([
  [{ kind: 'incident', type: 'ACCIDENT', aheadM: 2_990 }, 'Accident reported, 3 kilometres ahead.'],
  [{ kind: 'incident', type: 'FIRE', isConfirmed: true, aheadM: 590 }, 'Fire, 600 metres ahead.'],
  [{ kind: 'notice', notice, aheadM: 3_000 }, 'Left lane closed, 3 kilometres ahead.'],
  [{ kind: 'notice', notice: { title: ' ', body: 'fog '.repeat(99) } }, `Notice: ${'fog '.repeat(13)}fog.`],
  [{ kind: 'plaza', plaza: { place }, aheadM: 2_000 }, 'Mysuru toll plaza in 2 kilometres.'],
  [
    { kind: 'exit', exit: { place, fare: 1_185 }, aheadM: 2_000 },
    'Your exit, Mysuru, is in 2 kilometres. The toll is 1185 rupees.',
  ],
  [
    { kind: 'missedExit', next: { place, aheadM: 5_200 }, toll: 510 },
    'Your exit is behind you. The next is Mysuru, in 5 kilometres. Leaving there costs 510 rupees.',
  ],
  [
    { kind: 'missedExit', next: { place, aheadM: 5_200 } },
    'Your exit is behind you. The next is Mysuru, in 5 kilometres.',
  ],
  [{ kind: 'missedExit' }, 'Your exit is behind you.'],
])('a sentence holds what is known, and no more: %#', (subject, sentence) => {
  expect(sentenceFor(subject, english)).toBe(sentence);
});

test('a limit is said in the user’s units', () => {
  expect(sentenceFor({ kind: 'limit', limitKmh: 80 }, miles)).toBe('Speed limit 50 ahead.');
});
