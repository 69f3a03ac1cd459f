const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

// Debug builds need the network to reach Metro, so only the release manifest drops the permission.
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, 'AndroidManifest.xml'), MANIFEST);
      return mod;
    },
  ]);
