import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';

import { name as appName } from '../app.json';
import { dependencies } from '../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

const parseXml = filePath =>
  new DOMParser().parseFromString(readFileSync(filePath, 'utf8'), 'text/xml');
const listElements = (parent, tagName) => Array.from(parent.getElementsByTagName(tagName));
const getName = element => element.getAttribute('android:name');
const isRemoved = element => element.getAttribute('tools:node') === 'remove';

const manifest = parseXml(MANIFEST_PATH);
const [application] = listElements(manifest, 'application');

it("keeps only the camera, network and vibration permissions once the libraries' are merged", () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(filePath))
    .map(parseXml);
  const permissions = [manifest, ...libraryManifests].flatMap(document =>
    listElements(document, 'uses-permission'),
  );
  const removedNames = permissions.filter(isRemoved).map(getName);

  expect(new Set(permissions.map(getName).filter(name => !removedNames.includes(name)))).toEqual(
    new Set(
      ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'].map(
        name => `android.permission.${name}`,
      ),
    ),
  );
});

it('turns backup off', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

it.each(['cloud-backup', 'device-transfer'])('excludes all app storage from %s', tagName => {
  const rulesName = application.getAttribute('android:dataExtractionRules').slice(1);
  const [rules] = listElements(parseXml(`${RESOURCE_DIRECTORY}/${rulesName}.xml`), tagName);

  expect(listElements(rules, 'exclude').map(rule => rule.getAttribute('domain'))).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

it.each([
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
])("removes ML Kit's upload %s %s", (tagName, className) => {
  expect(listElements(manifest, tagName).filter(isRemoved).map(getName)).toContain(
    `com.google.android.datatransport.runtime.${className}`,
  );
});

it('leaves cleartext traffic to the Gradle plugin, which allows it in debug builds only', () => {
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
});

it('keeps the activity alive through a rotation or a theme change', () => {
  const [activity] = listElements(manifest, 'activity');

  expect(activity.getAttribute('android:configChanges').split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'uiMode']),
  );
});

it('starts the component that index.js registers', () => {
  expect(readFileSync(`${MAIN_DIRECTORY}/java/fr/noticlair/app/MainActivity.kt`, 'utf8')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it('defines every resource that it references', () => {
  const resourcePaths = readdirSync(RESOURCE_DIRECTORY, { recursive: true })
    .filter(resourcePath => path.extname(resourcePath))
    .map(resourcePath => path.join(RESOURCE_DIRECTORY, resourcePath));
  const definitions = resourcePaths.flatMap(resourcePath => {
    const [type] = path.basename(path.dirname(resourcePath)).split('-');
    return type === 'values'
      ? listElements(parseXml(resourcePath), '*').map(
          element => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : `@${type}/${path.parse(resourcePath).name}`;
  });
  const references = [MANIFEST_PATH, ...resourcePaths.filter(name => name.endsWith('.xml'))]
    .flatMap(
      filePath =>
        parseXml(filePath)
          .toString()
          .match(/@[a-z]+\/\w+/g) ?? [],
    )
    // AppCompat defines these.
    .filter(reference => !reference.includes('/abc_'));

  expect(definitions).toEqual(expect.arrayContaining(references));
});

it('contains no keystore', () => {
  expect(readdirSync('android/app').filter(name => /\.(keystore|jks)$/.test(name))).toEqual([]);
});
