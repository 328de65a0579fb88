import { join } from 'node:path';

/**
 * Maven libraries aren't in node_modules, so what they ask for is listed here. Platform libraries and
 * plain jars are passed over; any other that is missing here fails the test.
 */
const MAVEN_PERMISSIONS = {
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.android.material:material': [],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};
const PLATFORM_LIBRARY = /^(androidx|org\.jetbrains|com\.facebook)\./;
const PLAIN_JAR =
  /^(com\.squareup\.|com\.google\.code\.gson:|commons-|io\.github\.lukmccall\.pika:|org\.brotli:)/;
const GRADLE_DEPENDENCY = /^\s*(?:api|implementation)\s*\(?\s*['"]([\w.-]+:[\w.-]+)/gm;

const nameOf = (element) => element.$['android:name'];
const isBlocked = (element) => element.$['tools:node'] === 'remove';

async function declaredIn(project, folder: string) {
  const file = join(folder, 'src/main/AndroidManifest.xml');
  if (!project.has(file)) return [];
  const { manifest } = await project.xml(file);
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

function fromMaven(project, folder: string) {
  const script = ['build.gradle', 'build.gradle.kts'].map((name) => join(folder, name)).find(project.has);
  return [...project.text(script).matchAll(GRADLE_DEPENDENCY)]
    .map(([, library]) => library)
    .filter((library) => !PLATFORM_LIBRARY.test(library) && !PLAIN_JAR.test(library))
    .flatMap((library) => MAVEN_PERMISSIONS[library] ?? `whatever ${library} asks for`);
}

async function linkedLibraryFolders(project) {
  const { modules } = await project.autolink('resolve', 'android');
  const { dependencies } = await project.autolink('react-native-config', 'android');
  return [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ].map((library) => library.sourceDir);
}

/** What Gradle's manifest merger would leave: all that the app and its libraries ask for, less the blocked. */
export async function mergedAndroidPermissions(project) {
  const own = await declaredIn(project, 'android/app');
  const asked = own.map(nameOf);
  for (const folder of await linkedLibraryFolders(project)) {
    asked.push(...(await declaredIn(project, folder)).map(nameOf), ...fromMaven(project, folder));
  }
  const blocked = own.filter(isBlocked).map(nameOf);
  return [...new Set(asked)].filter((name) => !blocked.includes(name)).sort();
}
