import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the iOS entitlement that expo-notifications always adds. Only remote push needs it. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
