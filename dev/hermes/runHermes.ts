import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const EXECUTABLE_PATHS: Record<string, string> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

interface HermesOutput {
  stdout: string;
  stderr: string;
}

function spawnHermes(hermesArguments: string[]): HermesOutput {
  const executablePath = require.resolve(`hermes-engine-cli/${EXECUTABLE_PATHS[process.platform]}`);
  const command = [executablePath, ...hermesArguments].map((part) => `"${part}"`).join(' ');
  // A process inherits its parent's peak memory. `&& exit` keeps the small shell as that parent.
  const { status, stdout, stderr, error } = spawnSync(`${command} && exit`, {
    shell: true,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) throw new Error(`Hermes exited with status ${status}: ${error ?? stderr}`);
  return { stdout, stderr };
}

/**
 * Runs a script on the Hermes command-line engine, and throws if the script does. As in a phone
 * build, it is compiled beforehand, so that the compiler's memory does not count as the script's.
 */
export function runHermes(script: string, flags: string[] = []): HermesOutput {
  const directory = mkdtempSync(join(tmpdir(), 'landfold-'));
  const [scriptPath, bytecodePath] = ['script.js', 'script.hbc'].map((name) =>
    join(directory, name),
  );
  try {
    writeFileSync(scriptPath, script);
    spawnHermes(['-O', '-w', '-emit-binary', '-out', bytecodePath, scriptPath]);
    return spawnHermes([...flags, bytecodePath]);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
