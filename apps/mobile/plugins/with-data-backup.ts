import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

// Naming one file leaves out all others, the session token's among them.
const TASKS_ONLY = '<include domain="database" path="RKStorage"/>';

/** Android 12 changed the format, and earlier versions still read the first one. */
const RULES = {
  backup_rules: `<full-backup-content>${TASKS_ONLY}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${TASKS_ONLY}</cloud-backup><device-transfer>${TASKS_ONLY}</device-transfer></data-extraction-rules>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES)) {
        await writeFile(path.join(folder, `${name}.xml`), xml);
      }
      return mod;
    },
  ]);

const withAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });

const withIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

/**
 * Puts AsyncStorage into the phone's own backup. By default it is left out on both platforms, and
 * a user without an account would lose every task on moving to a new phone.
 */
export const withDataBackup: ConfigPlugin = (config) =>
  withIosBackup(withAndroidBackup(withRuleFiles(config)));
