import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_ROAD_PATH } from '../../cli/road/roadFile';
import { appConfig } from '../appConfig';
import { ROOT } from './tempProject';

const configFor = (env, command = 'start') => appConfig(ROOT, env, ['node', 'expo', command]);
const road = JSON.parse(readFileSync(DEFAULT_ROAD_PATH, 'utf8'));

describe('the bundled road', () => {
  const folder = mkdtempSync(join(tmpdir(), 'expressway-road-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const withRoad = (text) => {
    writeFileSync(join(folder, 'road.json'), text);
    return configFor({ EXPRESSWAY_ROAD: join(folder, 'road.json') });
  };

  test('has what SOS and reporting need, and no rates', () => {
    const config = configFor({});
    const { interchanges, plazas, contacts, line } = road;
    expect(Object.keys(config.extra)).toEqual(['road', 'hasMapsKey']);
    expect(config.extra.road).toMatchObject({ interchanges, plazas, contacts, line });
    expect(JSON.stringify(road)).toContain('effectiveFrom');
    expect(JSON.stringify(config)).not.toContain('effectiveFrom');
  });

  test('is the one that EXPRESSWAY_ROAD names, with or without a byte order mark', () => {
    const other = JSON.stringify({ ...road, name: 'Another road' });
    expect(withRoad(other).extra.road.name).toBe('Another road');
    expect(withRoad(`\uFEFF${other}`).extra.road.name).toBe('Another road');
  });

  test('stops the build when it is missing or invalid, and says where', () => {
    expect(() => configFor({ EXPRESSWAY_ROAD: 'roads/absent.json' })).toThrow(
      /EXPRESSWAY_ROAD.*absent\.json/,
    );
    expect(() => withRoad(JSON.stringify({ ...road, format: 3 }))).toThrow('Use a newer release');
    expect(() => withRoad('{')).toThrow('Cannot bundle the road');
    expect(() => withRoad(JSON.stringify({ ...road, interchanges: [] }))).toThrow(
      'interchanges: A road needs',
    );
  });
});

describe('Maps keys', () => {
  test.each([
    [{}, { android: false, ios: false }],
    [
      { GOOGLE_MAPS_ANDROID_KEY: '', GOOGLE_MAPS_IOS_KEY: ' ' },
      { android: false, ios: false },
    ],
    [{ GOOGLE_MAPS_ANDROID_KEY: 'key' }, { android: true, ios: false }],
    [{ GOOGLE_MAPS_IOS_KEY: 'key' }, { android: false, ios: true }],
  ])('%j tells the app %j', (env, hasMapsKey) => {
    expect(configFor(env).extra.hasMapsKey).toEqual(hasMapsKey);
  });

  test('go only to the maps plugin', () => {
    const config = configFor({ GOOGLE_MAPS_ANDROID_KEY: 'secret-a', GOOGLE_MAPS_IOS_KEY: 'secret-i' });
    const plugins = config.plugins.filter(([name]) => name !== 'react-native-maps');
    expect(JSON.stringify({ ...config, plugins })).not.toContain('secret-');
  });
});

describe('the backend address', () => {
  describe.each([
    [{ EAS_BUILD_PROFILE: 'production' }, 'prebuild'],
    [{ EAS_BUILD_PROFILE: 'preview' }, 'config'],
    [{ NODE_ENV: 'production' }, 'run:android'],
    [{ NODE_ENV: 'production' }, 'run:ios'],
    [{ NODE_ENV: 'production' }, 'prebuild'],
    [{ NODE_ENV: 'production' }, 'export:embed'],
  ])('in the release build %j %s', (env, command) => {
    test('must be https', () => {
      for (const url of [undefined, '', 'http://backend.example', '/api', 'https://', 'https://a b']) {
        expect(() => configFor({ ...env, EXPO_PUBLIC_API_URL: url }, command)).toThrow(
          'needs an https address',
        );
      }
      expect(() =>
        configFor({ ...env, EXPO_PUBLIC_API_URL: 'https://backend.example' }, command),
      ).not.toThrow();
    });
  });

  test.each([
    [{ EAS_BUILD_PROFILE: 'development' }, 'prebuild'],
    [{ NODE_ENV: 'development' }, 'run:android'],
    [{ NODE_ENV: 'development' }, 'export:embed'],
    [{ NODE_ENV: 'production' }, 'export'],
  ])('may be missing or plain http for %j %s', (env, command) => {
    expect(() => configFor(env, command)).not.toThrow();
    expect(() =>
      configFor({ ...env, EXPO_PUBLIC_API_URL: 'http://localhost:8080/api' }, command),
    ).not.toThrow();
  });
});

test("an operator's own app ID and EAS project reach the config", () => {
  expect(configFor({ EXPRESSWAY_APP_ID: 'com.operator.road', EAS_PROJECT_ID: 'project' })).toMatchObject({
    android: { package: 'com.operator.road' },
    ios: { bundleIdentifier: 'com.operator.road' },
    extra: { eas: { projectId: 'project' } },
  });
});
