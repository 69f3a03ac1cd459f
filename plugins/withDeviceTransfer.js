const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`).join('\n')}
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="."/>
    <include domain="file" path="."/>
  </device-transfer>
</data-extraction-rules>
`;

// From Android 12 on, a move from phone to phone carries the log, and the cloud still gets nothing.
module.exports = (config) =>
  withAndroidManifest(withAndroidFile(config, `main/res/xml/${NAME}.xml`, RULES), (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[
      'android:dataExtractionRules'
    ] = `@xml/${NAME}`;
    return mod;
  });
