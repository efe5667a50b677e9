import { shippedRoad } from '../roads';
import { startStandIn } from '../standIn';
import { kill } from './app';
import { setClock } from './clock';
import { keepLibraries } from './modules';
import { resetPhone } from './phone';

/** Gives each test a new phone and a stand-in without faults, and fails it on any console output. */
export function freshPhoneEachTest() {
  const standIn = {};
  let noise;
  // Compiling every library takes a long time with a cold cache, so it is done here, where nothing times out.
  require('@/app/App');
  require('@/navigation/deferredParts');
  keepLibraries();

  beforeAll(async () => {
    Object.assign(standIn, await startStandIn());
    process.env.EXPO_PUBLIC_API_URL = standIn.apiUrl;
  });

  beforeEach(async () => {
    resetPhone();
    setClock();
    noise = [];
    for (const level of ['debug', 'warn', 'error']) {
      jest.spyOn(console, level).mockImplementation((...words) => noise.push(words.join(' ')));
    }
    await standIn.setFaults({ bare: false, loose: false, undated: true });
    await standIn.setRoad(shippedRoad());
  });

  afterEach(async () => {
    await kill();
    expect(noise).toEqual([]);
  });

  afterAll(() => standIn.stop());

  return standIn;
}
