import { IOSConfig } from 'expo/config-plugins';

import { mergedAndroidPermissions } from './prebuildPermissions';
import { copyProject } from './prebuildProject';

const IOS = 'ios/Feverlight';
const RES = 'android/app/src/main/res';
const ASSISTANT = 'modules/assistant/android/src/main';

const COMMANDS = [
  'doseStatus?medicine=ibuprofen',
  'doseStatus?medicine=paracetamol',
  'logDose?medicine=ibuprofen',
  'logDose?medicine=paracetamol',
  'logTemperature',
];

/** The command that a parent means by these words, as a link spells it. */
function meaningOf(phrase: string) {
  if (/temperature/.test(phrase)) return 'logTemperature';
  const [medicine] = phrase.replace('acetaminophen', 'paracetamol').match(/paracetamol|ibuprofen/);
  return `${/^log /i.test(phrase) ? 'logDose' : 'doseStatus'}?medicine=${medicine}`;
}

const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);

let project;

beforeAll(async () => {
  project = copyProject();
  await project.prebuild();
}, 180_000);

afterAll(() => project.remove());

describe('the iOS project', () => {
  const infoPlist = () => project.text(`${IOS}/Info.plist`).replace(/>\s+</g, '><');

  function appTargetSwift() {
    const xcode = IOSConfig.XcodeUtils.getPbxproj(project.root);
    const app = xcode.getTarget('com.apple.product-type.application');
    return xcode
      .pbxSourcesBuildPhaseObj(app.uuid)
      .files.map(({ value }) => xcode.pbxFileReferenceSection()[xcode.pbxBuildFileSection()[value].fileRef])
      .map(({ path }) => project.text(`ios/${IOSConfig.XcodeUtils.unquote(path)}`))
      .join('\n');
  }

  function intents() {
    const swift = appTargetSwift();
    return [...swift.matchAll(/^struct (\w+): AppIntent \{(.*?)^\}/gms)].map(([, name, body]) => {
      const [, command, medicine] = body.match(/\.ask\("(\w+)"(?:, medicine: "(\w+)")?\)/);
      const [, phrases] = swift.match(new RegExp(`intent: ${name}\\(\\),\\s+phrases: \\[(.*?)\\]`, 's'));
      return {
        body,
        command: medicine ? `${command}?medicine=${medicine}` : command,
        phrases: captures(phrases, /"(.+)"/g),
      };
    });
  }

  it('has our bundle id and link scheme, runs on tablets and follows the theme', () => {
    const settings = project.text(`${IOS}.xcodeproj/project.pbxproj`);
    expect(IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(project.root)).toBe('app.feverlight');
    expect(settings).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(infoPlist()).toContain('<key>CFBundleURLSchemes</key><array><string>feverlight</string>');
    expect(infoPlist()).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  });

  it('has no entitlement, background mode or privacy prompt', () => {
    expect(captures(project.text(`${IOS}/Feverlight.entitlements`), /<key>(.*)<\/key>/g)).toEqual([]);
    expect(infoPlist()).not.toMatch(/UsageDescription|UIBackgroundModes|UIFileSharingEnabled/);
  });

  it('has an icon that the App Store accepts, and a splash for each theme', () => {
    const png = project.bytes(`${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);
    const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), hasAlpha: png[25] >= 4 };
    expect(header).toEqual({ width: 1024, height: 1024, hasAlpha: false });

    const splash = project.text(`${IOS}/Images.xcassets/SplashScreenBackground.colorset/Contents.json`);
    const themes = JSON.parse(splash).colors.map((color) => color.appearances?.[0].value ?? 'light');
    expect(themes).toEqual(['light', 'dark']);
  });

  it('compiles an intent for each command into the app target, to run locked and unseen', () => {
    expect(
      intents()
        .map(({ command }) => command)
        .sort(),
    ).toEqual(COMMANDS);
    for (const { body } of intents()) {
      expect(body).toContain('authenticationPolicy: IntentAuthenticationPolicy = .alwaysAllowed');
      expect(body).not.toMatch(/openAppWhenRun|supportedModes/);
    }
  });

  it('gives each intent phrases that name the app and mean what the intent does', () => {
    expect(captures(appTargetSwift(), /struct (\w+): AppShortcutsProvider/g)).toHaveLength(1);
    for (const { command, phrases } of intents()) {
      expect([...new Set(phrases.map(meaningOf))]).toEqual([command]);
      for (const phrase of phrases) {
        expect(phrase).toContain('\\(.applicationName)');
        expect(phrases).toContain(phrase.replace('paracetamol', 'acetaminophen'));
      }
    }
  });

  it('links the module that the intents import, and the quick actions', async () => {
    const { modules } = await project.autolink('resolve', 'apple');
    const linked = Object.fromEntries(modules.map((module) => [module.packageName, module]));
    expect(linked.assistant.modules).toMatchObject([{ class: 'AssistantModule' }]);
    expect(appTargetSwift()).toContain(`internal import ${linked.assistant.swiftModuleNames[0]}\n`);
    expect(linked['expo-quick-actions'].appDelegateSubscribers).toHaveLength(1);
  });

  it('starts JavaScript from the app delegate, since a launch by Siri connects no scene', () => {
    const [launch] = project.text(`${IOS}/AppDelegate.swift`).match(/didFinishLaunching.*?return super/s);
    expect(launch).toContain('startReactNative');
    expect(infoPlist()).not.toContain('UIApplicationSceneManifest');
  });
});

describe('the Android project', () => {
  let application, mainActivity, shortcuts, capabilities, strings;

  beforeAll(async () => {
    [application] = (await project.xml('android/app/src/main/AndroidManifest.xml')).manifest.application;
    [mainActivity] = application.activity;
    ({ shortcut: shortcuts, capability: capabilities } = (
      await project.xml(`${RES}/xml/shortcuts.xml`)
    ).shortcuts);
    strings = (await project.xml(`${ASSISTANT}/res/values/strings.xml`)).resources;
  });

  const metaData = (element) =>
    Object.fromEntries(
      element['meta-data'].map(({ $ }) => [$['android:name'], $['android:value'] ?? $['android:resource']]),
    );
  const resource = (kind, reference) => strings[kind].find(({ $ }) => reference.endsWith(`/${$.name}`));
  const commandOf = (shortcut) => shortcut.intent[0].$['android:data'].split('feverlight://assistant/')[1];

  it('has our application id, and opens our links', () => {
    expect(project.text('android/app/build.gradle')).toContain("applicationId 'app.feverlight'");
    const links = mainActivity['intent-filter'].flatMap((filter) => filter.data ?? []);
    expect(links).toEqual([{ $: { 'android:scheme': 'feverlight' } }]);
  });

  it('ends up with only the permissions that we use, libraries included', async () => {
    expect(await mergedAndroidPermissions(project)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it("keeps out of Google's backup, and leaves Firebase Messaging off", () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(metaData(application)).toMatchObject({
      firebase_messaging_auto_init_enabled: 'false',
      firebase_analytics_collection_enabled: 'false',
      firebase_data_collection_default_enabled: 'false',
    });
    expect(project.text('android/app/build.gradle')).not.toContain('google-services');
  });

  it('hands the back button to BackHandler', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  it('has adaptive, notification and quick-action icons, and a splash for each theme', async () => {
    const icon = (await project.xml(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`))['adaptive-icon'];
    expect(Object.keys(icon)).toEqual(expect.arrayContaining(['background', 'foreground', 'monochrome']));
    const pictures = [
      'drawable-xxxhdpi/notification_icon.png',
      'drawable-xxxhdpi/splashscreen_logo.png',
      'mipmap-xxxhdpi/shortcut_temperature.png',
      'mipmap-xxxhdpi/shortcut_medicine.png',
    ];
    expect(pictures.filter((picture) => project.has(`${RES}/${picture}`))).toEqual(pictures);
    expect(project.text(`${RES}/values/colors.xml`)).toContain('"splashscreen_background">#F8FAFC<');
    expect(project.text(`${RES}/values-night/colors.xml`)).toContain('"splashscreen_background">#0A0A0B<');
  });

  it("takes two of the launcher's four places, leaving two for the quick actions", () => {
    expect(metaData(mainActivity)).toEqual({ 'android.app.shortcuts': '@xml/shortcuts' });
    const shown = shortcuts
      .filter(({ $ }) => $['android:shortcutShortLabel'])
      .map((shortcut) => ({
        short: resource('string', shortcut.$['android:shortcutShortLabel'])._,
        long: resource('string', shortcut.$['android:shortcutLongLabel'])._,
        command: commandOf(shortcut),
        hasIcon: project.has(`${RES}/${shortcut.$['android:icon'].replace('@mipmap', 'mipmap-xxxhdpi')}.png`),
      }));
    expect(shown).toEqual([
      { short: 'Next dose', long: 'When is the next dose?', command: 'doseStatus', hasIcon: true },
      { short: 'Same dose', long: 'Log the same dose', command: 'logDose', hasIcon: true },
    ]);
  });

  it('shares no id with the quick actions, which Android would refuse to set', () => {
    const ids = [...shortcuts.map(({ $ }) => $['android:shortcutId']), 'logTemperature', 'logMedicine'];
    expect([...new Set(ids)]).toEqual(ids);
  });

  it('binds each command to the assistant, by names that mean what it does', () => {
    const bound = shortcuts.filter((shortcut) => shortcut['capability-binding']);
    expect(bound.map(commandOf).sort()).toEqual(COMMANDS);
    for (const shortcut of bound) {
      const [binding] = shortcut['capability-binding'];
      const names = resource('string-array', binding['parameter-binding'][0].$['android:value']).item;
      expect(binding.$['android:key']).toBe(capabilities[0].$['android:name']);
      expect([...new Set(names.map(meaningOf))]).toEqual([commandOf(shortcut)]);
    }
  });

  it('aims every shortcut at the activity of the linked module', async () => {
    const { modules } = await project.autolink('resolve', 'android');
    expect(modules.map(({ packageName }) => packageName)).toEqual(
      expect.arrayContaining(['assistant', 'expo-quick-actions']),
    );

    const { manifest } = await project.xml(`${ASSISTANT}/AndroidManifest.xml`);
    const activity = manifest.application[0].activity[0].$['android:name'];
    expect(project.has(`${ASSISTANT}/java/${activity.replaceAll('.', '/')}.kt`)).toBe(true);
    for (const { intent } of shortcuts) {
      expect(intent[0].$).toMatchObject({
        'android:targetPackage': 'app.feverlight',
        'android:targetClass': activity,
      });
    }
  });
});

test('Android forgets a shortcut that it replays, before any library reads it', () => {
  const activity = project.text('android/app/src/main/java/app/feverlight/MainActivity.kt');
  expect(captures(activity, /(LAUNCHED_FROM_HISTORY|super\.onCreate)/g)).toEqual([
    'LAUNCHED_FROM_HISTORY',
    'super.onCreate',
  ]);
});
