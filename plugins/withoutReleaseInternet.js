const withAndroidFile = require('./withAndroidFile');

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

// Debug builds need the network to reach Metro, so only the release manifest drops the permission.
module.exports = (config) => withAndroidFile(config, 'release/AndroidManifest.xml', MANIFEST);
