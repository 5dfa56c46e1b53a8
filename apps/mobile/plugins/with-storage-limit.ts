import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

/** Raises the cap on AsyncStorage's database, which is 6 MB on Android. A cap takes no room. */
export const withStorageLimit: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return mod;
  });
