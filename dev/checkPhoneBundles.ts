import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_PATH = /^\/(dev|test|scripts)\/|\.test\.tsx?$/;
const NETWORK_CALL = /\b(fetch|XMLHttpRequest|WebSocket|EventSource|downloadFileAsync|upload)\(/;

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

function readSourceMap(exportDirectory: string, platform: string): SourceMap {
  const directory = join(exportDirectory, '_expo/static/js', platform);
  const [fileName] = readdirSync(directory).filter((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(join(directory, fileName), 'utf8'));
}

function findProblems({ sources, sourcesContent }: SourceMap): string[] {
  if (!sources.includes('/App.tsx')) return ['the source map does not list /App.tsx'];
  return sources.flatMap((path, index) => {
    if (path.includes('/node_modules/')) return [];
    if (DEVELOPMENT_PATH.test(path)) return [`${path} is development code`];
    return NETWORK_CALL.test(sourcesContent[index]) ? [`${path} opens a connection`] : [];
  });
}

for (const platform of PLATFORMS) {
  const problems = findProblems(readSourceMap(process.argv[2], platform));
  console.log(
    `${platform} bundle: ${problems.join('; ') || 'no development code, no network call'}`,
  );
  if (problems.length > 0) process.exitCode = 1;
}
