// Checks what a native build would contain, without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './nativeChecks/checkAndroidProject';
import { checkBundle } from './nativeChecks/checkBundle';
import { checkIosProject } from './nativeChecks/checkIosProject';
import { exportBundles, generateNativeProjects } from './nativeChecks/expoCli';

async function checkNative(outputDirectory: string): Promise<void> {
  const projectDirectory = path.join(outputDirectory, 'project');
  await generateNativeProjects(projectDirectory);
  checkIosProject(path.join(projectDirectory, 'ios/Laurel'));
  await checkAndroidProject(path.join(projectDirectory, 'android'));
  console.log('The iOS and Android projects pass.');

  const exportDirectory = path.join(outputDirectory, 'export');
  await exportBundles(exportDirectory);
  checkBundle(exportDirectory, 'ios');
  checkBundle(exportDirectory, 'android');
  console.log('The iOS and Android bundles pass.');
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'laurel-native-'));
checkNative(outputDirectory)
  .finally(() => rmSync(outputDirectory, { recursive: true }))
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  });
