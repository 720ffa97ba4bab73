import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const EXECUTABLE_PATHS: Record<string, string> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** Runs a script on the Hermes command-line engine. Throws if the script does. */
export function runHermes(
  script: string,
  flags: string[] = [],
): { stdout: string; stderr: string } {
  const executablePath = require.resolve(`hermes-engine-cli/${EXECUTABLE_PATHS[process.platform]}`);
  const directory = mkdtempSync(join(tmpdir(), 'landfold-'));
  const scriptPath = join(directory, 'script.js');
  writeFileSync(scriptPath, script);
  const { status, stdout, stderr, error } = spawnSync(
    executablePath,
    ['-O', '-w', ...flags, scriptPath],
    {
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  rmSync(directory, { recursive: true });
  if (status !== 0) throw new Error(`Hermes exited with status ${status}: ${error ?? stderr}`);
  return { stdout, stderr };
}
