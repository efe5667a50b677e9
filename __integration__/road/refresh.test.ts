import { DAY_MS } from '@/domain/time';
import { pairFareRoad } from '../../testing/largeRoads';
import { shippedRoad } from '../../testing/roads';
import { launch, mockPhone, newPhone, serve, until, withRoad } from './phone';

const ROAD = shippedRoad();
const numbers = (app) =>
  Object.fromEntries(app.currentRoad().contacts.map(({ role, number }) => [role, number]));

beforeEach(() => newPhone());

test.each([
  ['no rates', ROAD, { rates: [] }],
  ['no amenity that can be read', ROAD, { amenities: [null] }],
  ['none of its pair fares, and no plazas', pairFareRoad(3), { pairRates: [] }],
])('a reply with %s is the server’s failure, and leaves the cache and its age', async (_, road, change) => {
  const app = await withRoad(road);
  const [state, disk] = [app.state(), new Map(mockPhone.disk)];
  serve({ ...road, ...change });
  await app.refreshReference();
  expect(app.state()).toEqual({ ...state, failure: 'server' });
  expect(mockPhone.disk).toEqual(disk);
});

test('a role that a reply lacks keeps its cached number, or else the bundled one', async () => {
  await withRoad({ ...ROAD, contacts: [{ role: 'control', label: 'Control', number: 9000000001 }] });
  const expected = { CONTROL: '9000000001', POLICE: '112', HELPLINE: '1033' };
  expect(numbers(await withRoad({ ...ROAD, contacts: [] }))).toEqual(expected);
  expect(numbers(await launch())).toEqual(expected);
});

test('the sync time is the backend’s when the phone’s clock is a year ahead, and starts the wait', async () => {
  const app = await launch();
  const backendTime = Date.now() - 365 * DAY_MS;
  app.learnClockError(backendTime - Date.now());
  serve(ROAD);
  await app.refreshReference();
  expect(app.state().syncedAt - backendTime).toBeLessThan(60_000);
  app.startReferenceRefresh()();
  expect(app.state().download).toBe('idle');
});

test('amenities that were lost from the disk are not "none", and are downloaded again at once', async () => {
  await withRoad(ROAD);
  mockPhone.disk.delete([...mockPhone.disk.keys()].find((key) => key.includes('amenities')));
  const app = await launch();
  const stop = app.startReferenceRefresh();
  await app.loadRestOfRoad();
  expect(app.state().amenities).toBe('lost');
  await until(() => app.state().download === 'idle');
  expect(app.state().amenities).toEqual({ rows: ROAD.amenities, unreadable: 0 });
  stop();
});
