import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

/** Excluding one domain does not exclude those nested in it, so each is named. */
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const directoryPath = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directoryPath, { recursive: true });
      await writeFile(join(directoryPath, `${RESOURCE_NAME}.xml`), RULES_XML);
      return mod;
    },
  ]);

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return mod;
  });

export default withAndroidBackupExclusion;
