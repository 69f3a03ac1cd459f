// Checks the phone build as far as that can be done without a mobile SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const MAX_BYTECODE = 3_000_000;
const FONTS = ['Inter_400Regular.ttf', 'Inter_600SemiBold.ttf', 'Inter_700Bold.ttf'];

const root = process.cwd();
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'dayperch-'));
const read = (file) => fs.readFileSync(path.join(scratch, file), 'utf8');

function expo(cwd, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync(process.execPath, [path.join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env,
  });
}

before(() => {
  expo(
    root,
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    path.join(scratch, 'dist'),
  );
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(name, path.join(scratch, name), { recursive: true });
  }
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
  expo(scratch, 'prebuild', '--no-install', '--template', './node_modules/expo/template.tgz');
});

after(() => fs.rmSync(scratch, { recursive: true }));

for (const platform of ['android', 'ios']) {
  const bundle = () =>
    `dist/${JSON.parse(read('dist/metadata.json')).fileMetadata[platform].bundle}`;

  test(`${platform}: the Hermes bytecode is at most 3 MB`, (context) => {
    const { size } = fs.statSync(path.join(scratch, bundle()));
    context.diagnostic(`${size} bytes`);
    assert.match(bundle(), /\.hbc$/);
    assert.ok(size <= MAX_BYTECODE);
  });

  test(`${platform}: the bundle holds no preview or test code`, () => {
    const own = JSON.parse(read(`${bundle()}.map`)).sources.filter(
      (file) => !file.includes('node_modules'),
    );
    assert.ok(own.includes('/src/App.tsx'));
    assert.deepEqual(
      own.filter((file) => /^\/(dev|test|e2e|bench)\/|\.test\./.test(file)),
      [],
    );
  });
}

test('the fonts are built in, and none ships a second time', () => {
  // Ionicons' own Gradle file and podspec add its font.
  assert.deepEqual(fs.readdirSync(path.join(scratch, 'android/app/src/main/assets/fonts')), FONTS);
  assert.deepEqual(
    read('ios/Dayperch/Info.plist')
      .match(/\w+\.ttf/g)
      .sort(),
    [...FONTS, 'Ionicons.ttf'],
  );
  assert.doesNotMatch(read('dist/assetmap.json'), /\.[ot]tf/);
});

test('android: a release has no network, backup, overlay or storage access', () => {
  const removed = (name) => new RegExp(`"android.permission.${name}"[^>]*tools:node="remove"`);
  const main = read('android/app/src/main/AndroidManifest.xml');
  assert.match(read('android/app/src/release/AndroidManifest.xml'), removed('INTERNET'));
  assert.match(main, /android:allowBackup="false"/);
  for (const name of ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']) {
    assert.match(main, removed(name));
  }
});

test('ios: no push or background work; both themes, scenes, and a status bar that screens set', () => {
  const info = read('ios/Dayperch/Info.plist');
  assert.doesNotMatch(read('ios/Dayperch/Dayperch.entitlements'), /aps-environment/);
  assert.match(info, /UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  assert.match(info, /UIApplicationSceneManifest/);
  assert.match(info, /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true/);
  assert.doesNotMatch(info, /UIBackgroundModes/);
});

test('android: a move to a new phone carries the log, and the cloud gets nothing', () => {
  const [cloud, transfer] = read('android/app/src/main/res/xml/data_extraction_rules.xml').split(
    '</cloud-backup>',
  );
  assert.match(
    read('android/app/src/main/AndroidManifest.xml'),
    /android:dataExtractionRules="@xml\/data_extraction_rules"/,
  );
  assert.doesNotMatch(cloud, /<include/);
  for (const domain of ['database', 'file']) {
    assert.ok(cloud.includes(`<exclude domain="${domain}" path="."/>`));
    assert.ok(transfer.includes(`<include domain="${domain}" path="."/>`));
  }
});

test('ios: Files shows the folder of automatic backups', () => {
  for (const key of ['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace']) {
    assert.match(read('ios/Dayperch/Info.plist'), new RegExp(`${key}</key>\\s*<true/>`));
  }
});
