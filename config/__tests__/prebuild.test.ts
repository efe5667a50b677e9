import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { ROOT, tempProject } from './tempProject';

const ANDROID_MAIN = 'android/app/src/main';
const IOS_APP = 'ios/ExpresswayAssist';
const USAGE_STRINGS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const development = tempProject();
const release = tempProject();

beforeAll(
  () =>
    Promise.all([
      development.expo(['prebuild', '--no-install']),
      release.expo(['prebuild', '--no-install'], {
        EAS_BUILD_PROFILE: 'production',
        EXPO_PUBLIC_API_URL: 'https://backend.example/api',
        GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
        GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
      }),
    ]),
  120_000,
);
afterAll(() => [development, release].forEach((project) => project.remove()));

const readManifest = async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
const manifestOf = (project) => readManifest(project.path(`${ANDROID_MAIN}/AndroidManifest.xml`));
const metaData = async (project, name) =>
  (await manifestOf(project)).application[0]['meta-data'].find(({ $ }) => $['android:name'] === name)?.$;
const librarySource = (file) => readFileSync(join(ROOT, 'node_modules', file), 'utf8');
const usageKeys = (text) => text.match(/NS\w+UsageDescription/g).sort();

const linked = {};
function autolinking(command) {
  const cli = require.resolve('expo/bin/autolinking');
  return (linked[command] ??= JSON.parse(
    execFileSync(process.execPath, [cli, command, '--platform', 'android', '--json'], { cwd: ROOT }),
  ));
}

/** The manifests that Gradle merges into the app's, as far as they are in node_modules. */
function libraryManifests() {
  const expoModules = autolinking('resolve').modules.flatMap(({ projects }) => projects);
  const reactNativeModules = Object.values(autolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  const files = [...expoModules, ...reactNativeModules].map(({ sourceDir }) =>
    join(sourceDir, 'src/main/AndroidManifest.xml'),
  );
  return Promise.all(files.filter(existsSync).map(readManifest));
}

describe('Android', () => {
  test("asks for exactly the permissions that it uses, once the libraries' manifests are merged in", async () => {
    const entries = [await manifestOf(release), ...(await libraryManifests())]
      .flatMap((manifest) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => $);
    const merged = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries) if (entry['tools:node'] === 'remove') merged.delete(entry['android:name']);

    expect([...merged].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      // Background fixes arrive through a persisted job, which crashes the app without this.
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('keeps its data out of backups and phone-to-phone transfers', async () => {
    expect((await manifestOf(release)).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = release.read(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);
    for (const domain of ['database', 'file', 'sharedpref']) {
      expect(rules.split('<device-transfer>')[1]).toContain(`<exclude domain="${domain}" path="." />`);
    }
  });

  test('sets up an HTTP/1.1 client with no cache, and empties the old caches, before React Native loads', () => {
    const application = release.read(`${ANDROID_MAIN}/java/org/expresswayassist/app/MainApplication.kt`);
    const [atLaunch] = application.match(/super\.onCreate\(\).*loadReactNative\(this\)/s);
    expect(atLaunch).toMatch(/setOkHttpClientFactory \{.*createClientBuilder\(\).*HTTP_1_1/s);
    expect(atLaunch).toMatch(/"http-cache", "image_manager_disk_cache".*deleteRecursively/s);
  });

  test('the libraries still get their client and keep their cache where that code expects', () => {
    const provider = librarySource(
      'react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network/OkHttpClientProvider.kt',
    );
    expect(provider).toContain('fun setOkHttpClientFactory(');
    expect(provider).toContain('File(context.cacheDir, "http-cache")');
    expect(librarySource('expo/android/src/main/java/expo/modules/fetch/ExpoFetchModule.kt')).toContain(
      'OkHttpClientProvider.createClient(',
    );
  });

  test('can see speech engines and SMS apps', async () => {
    const queries = JSON.stringify((await libraryManifests()).map((manifest) => manifest.queries));
    expect(queries).toContain('android.intent.action.TTS_SERVICE');
    expect(queries).toMatch(/android.intent.action.SENDTO.*"smsto"/);
  });

  test("links the app's own module, which lays a clear picture on white", () => {
    expect(JSON.stringify(autolinking('resolve').modules)).toContain(
      'expo.modules.whiteground.WhiteGroundModule',
    );
  });

  test('adds no media service and allows no plain http', async () => {
    const [application] = (await manifestOf(release)).application;
    expect(application.service).toBeUndefined();
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test("raises AsyncStorage's total", () => {
    expect(release.read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=50$/m);
  });

  test('neither links nor downloads a barcode scanner', async () => {
    expect(release.read('android/gradle.properties')).toMatch(/^expo.camera.barcode-scanner-enabled=false$/m);
    expect(autolinking('resolve').configuration.buildFromSource).toContain('expo-camera');
    expect(await metaData(release, 'com.google.mlkit.vision.DEPENDENCIES')).toMatchObject({
      'tools:node': 'remove',
    });
  });

  test('builds speech and audio from their patched source', () => {
    const { buildFromSource } = autolinking('resolve').configuration;
    expect(buildFromSource).toEqual(expect.arrayContaining(['expo-speech', 'expo-audio']));
    const kotlin = (name, file) =>
      librarySource(`expo-${name}/android/src/main/java/expo/modules/${name}/${file}`);
    expect(kotlin('speech', 'SpeechModule.kt')).toMatch(/OnDestroy \{\s+textToSpeech.shutdown/);
    expect(kotlin('audio', 'AudioModule.kt')).not.toMatch(/releaseAudioFocus\(\) \{\s+if \(!focusAcquired/);
  });

  test('has a themed icon, a night splash and a Hindi name', () => {
    const resource = (file) => release.read(`${ANDROID_MAIN}/res/${file}`);
    expect(resource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(resource('values-night/colors.xml')).toContain('#0E1422');
    expect(resource('values-b+hi/strings.xml')).toMatch(/"app_name">"\p{Script=Devanagari}/u);
  });
});

describe('iOS', () => {
  const infoPlist = () => release.read(`${IOS_APP}/Info.plist`);

  test("has exactly the usage strings that it needs, none of them a library's default", () => {
    expect(usageKeys(infoPlist())).toEqual(USAGE_STRINGS);
    expect(infoPlist()).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test.each([
    ['en', /^\w+ = "[A-Z][^"]+";$/],
    ['hi', /^\w+ = "\p{Script=Devanagari}[^"]+";$/u],
  ])('has every usage string in %s', (language, wellFormed) => {
    const strings = release.read(`${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(usageKeys(strings)).toEqual(USAGE_STRINGS);
    for (const line of strings.split('\n')) expect(line).toMatch(wellFormed);
  });

  test('runs in the background only for location, alerts and its one task', () => {
    const [, modes] = infoPlist().match(/UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s);
    expect(modes.match(/(?<=<string>)[^<]+/g)).toEqual(['location', 'audio', 'processing']);
    expect(infoPlist()).toMatch(
      /BGTaskSchedulerPermittedIdentifiers<\/key>\s*<array>\s*<string>com.expo.modules.backgroundtask.processing<\/string>\s*<\/array>/,
    );
  });

  test('keeps documents out of backups, and replies and photos out of caches, before React Native loads', () => {
    const [atLaunch] = release
      .read(`${IOS_APP}/AppDelegate.swift`)
      .match(/didFinishLaunching.*startReactNative/s);
    expect(atLaunch).toMatch(
      /\.documentDirectory.*setResourceValue\(true, forKey: \.isExcludedFromBackupKey/s,
    );
    expect(atLaunch).toMatch(/removeAllCachedResponses.*URLCache\(memoryCapacity: 0, diskCapacity: 0/s);
    expect(atLaunch).toMatch(/removeItem.*SDImageCache/);
  });

  test('has no entitlement, for push or anything else, and no barcode scanner', () => {
    expect(release.read(`${IOS_APP}/ExpresswayAssist.entitlements`)).not.toContain('<key>');
    expect(JSON.parse(release.read('ios/Podfile.properties.json'))).toMatchObject({
      'expo.camera.barcode-scanner-enabled': 'false',
    });
  });
});

describe('Google Maps', () => {
  const ANDROID_KEY = 'com.google.android.geo.API_KEY';

  test('each platform gets its own key', async () => {
    expect(await metaData(release, ANDROID_KEY)).toMatchObject({ 'android:value': 'android-maps-key' });
    expect(release.read(`${IOS_APP}/AppDelegate.swift`)).toContain('provideAPIKey("ios-maps-key")');
    expect(release.read('ios/Podfile')).toContain('react-native-maps/Google');
  });

  test('is not set up without keys', async () => {
    expect(await metaData(development, ANDROID_KEY)).toBeUndefined();
    expect(development.read(`${IOS_APP}/AppDelegate.swift`)).not.toContain('GMSServices');
    expect(development.read('ios/Podfile')).not.toContain('react-native-maps/Google');
  });

  test('no key is in the repository', () => {
    const tracked = execFileSync('git', ['ls-files', '-z'], { cwd: ROOT, encoding: 'utf8' })
      .split('\0')
      .filter((file) => file && existsSync(join(ROOT, file)));
    const holdsKey = (file) => /AIza[\w-]{35}/.test(readFileSync(join(ROOT, file), 'latin1'));

    expect(tracked).toContain('.env.example');
    expect(tracked.filter(holdsKey)).toEqual([]);
  });
});

test.each([
  [`${ANDROID_MAIN}/AndroidManifest.xml`, 'exp+expressway-assist'],
  [`${ANDROID_MAIN}/AndroidManifest.xml`, 'EXDevMenu'],
  [`${IOS_APP}/Info.plist`, 'exp+expressway-assist'],
  [`${IOS_APP}/Info.plist`, 'EXDevMenu'],
  [`${IOS_APP}/Info.plist`, 'NSBonjourServices'],
  [`${IOS_APP}/Info.plist`, 'NSAllowsLocalNetworking'],
])('%s has %s only in a development build', (file, setting) => {
  expect(development.read(file)).toContain(setting);
  expect(release.read(file)).not.toContain(setting);
});

test('the bundling step of a Gradle or Xcode release refuses a plain-http backend', async () => {
  const bundling = development.expo(
    [
      'export:embed',
      '--platform',
      'android',
      '--dev',
      'false',
      '--entry-file',
      'index.ts',
      '--bundle-output',
      'out.js',
    ],
    { EXPO_PUBLIC_API_URL: 'http://backend.example/api' },
  );
  await expect(bundling).rejects.toThrow('A release build needs an https address');
});
