import { execSync, spawn, spawnSync } from 'node:child_process';
import { watch } from 'node:fs';

import { debounce } from 'es-toolkit';

import { PREVIEW_PORT, PREVIEW_URL } from './browser/previewAddress';

/** The directories of src/ that the job bundle is built from. */
const JOB_SOURCE_PATTERN = /^(cartography|editing|export|generation|grid|imaging|jobs|model)\b/;
const REBUILD_DELAY_MS = 300;

function buildJobs(): void {
  spawnSync(process.execPath, ['--import=tsx', 'scripts/buildJobs.ts'], { stdio: 'inherit' });
}

execSync('npx setup-skia-web dev/public');
buildJobs();

const scheduleJobBuild = debounce(buildJobs, REBUILD_DELAY_MS);
watch('src', { recursive: true }, (_event, path) => {
  if (path && JOB_SOURCE_PATTERN.test(path)) scheduleJobBuild();
});

console.log(`Browser preview: ${PREVIEW_URL}`);
const expoArguments = ['start', '--port', String(PREVIEW_PORT), ...process.argv.slice(2)];
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_FOLDER: 'dev/public',
  },
});
expo.on('exit', (exitCode) => process.exit(exitCode));
process.on('SIGTERM', () => expo.kill());
