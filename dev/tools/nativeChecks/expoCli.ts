import { execFile } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const TEST_MAPS_API_KEY = 'test-maps-api-key';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.ts', 'assets', 'plugins'];

async function runExpo(args: string[], workingDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [path.resolve('node_modules/expo/bin/cli'), ...args],
    {
      cwd: workingDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        GOOGLE_MAPS_API_KEY: TEST_MAPS_API_KEY,
      },
    },
  );
}

/** Works on a copy, because prebuild also rewrites package.json. */
export async function generateNativeProjects(projectDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], projectDirectory);
}

export async function exportBundles(exportDirectory: string): Promise<void> {
  // The Linux build of the Hermes compiler exists only for x64.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const args = ['export', '--source-maps', '--dump-assetmap', '--output-dir', exportDirectory];
  await runExpo(hasHermesCompiler ? args : [...args, '--no-bytecode'], process.cwd());
}
