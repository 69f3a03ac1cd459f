const { withEntitlementsPlist } = require('expo/config-plugins');

// Reminders are local, so the push entitlement that expo-notifications adds is removed.
// Plugins run last to first: list this one before expo-notifications.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
