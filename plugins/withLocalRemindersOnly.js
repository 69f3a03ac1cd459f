const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const without = (key) => (mod) => {
  delete mod.modResults[key];
  return mod;
};

// On iOS, expo-notifications adds the push entitlement and expo-task-manager background fetch. Local
// reminders need neither. Plugins run last to first: list this one before them.
module.exports = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, without('aps-environment')),
    without('UIBackgroundModes'),
  );
