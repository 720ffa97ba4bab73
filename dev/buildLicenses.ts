import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import { groupBy, sortBy, uniq } from 'es-toolkit';

const OUTPUT_PATH = 'assets/licenses.json';
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;
/** Expo and React Native depend on these tools, but none of their code ships in the app. */
const BUILD_TOOL_NAME =
  /babel|metro|jest|codegen|gradle|devtools|^@types\/|^hermes-|autolinking|cli(-plugin)?$|^@expo\/(config|env|fingerprint|image-utils|local-build|prebuild|log-box)|^(yargs|commander|glob|tinyglobby|ws|xml2js)$|library-manifest/;

interface PackageManifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, dependentDirectory: string): string {
  const searchPaths = createRequire(join(dependentDirectory, 'package.json')).resolve.paths(
    `${name}/`,
  );
  const directory = searchPaths?.map((path) => join(path, name)).find(existsSync);
  if (!directory)
    throw new Error(`${name}, a dependency of ${dependentDirectory}, is not installed`);
  return directory;
}

/** The directories of the app's direct and indirect run-time dependencies. */
function listShippedPackages(): string[] {
  const directories = new Set([resolve('.')]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!BUILD_TOOL_NAME.test(name)) directories.add(findPackageDirectory(name, directory));
    }
  }
  return [...directories].slice(1);
}

/** Joins the hard-wrapped lines of each paragraph, so that the text fits any screen. */
function unwrapText(text: string): string {
  const paragraphs = text
    .replace(/[-=*_]{4,}/g, '')
    .trim()
    .split(/\s*\n\s*\n\s*/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
}

function readLicenseTexts(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .map((fileName) => unwrapText(readFileSync(join(directory, fileName), 'utf8')));
}

/** stdlib is one project that is published as many small packages. */
function getProjectName(directory: string): string {
  return readManifest(directory).name.replace(/^@stdlib\/.*/, 'stdlib');
}

/** Writes the list that the About screen shows. Many packages share a text, which is stored once. */
function buildLicenses(): void {
  const directories = listShippedPackages().sort();
  const texts = uniq(directories.flatMap(readLicenseTexts));
  const packages = Object.entries(groupBy(directories, getProjectName)).map(([name, group]) => ({
    name,
    license: uniq(group.map((directory) => readManifest(directory).license)).join(', '),
    textIndices: uniq(group.flatMap(readLicenseTexts)).map((text) => texts.indexOf(text)),
  }));
  const licenses = { packages: sortBy(packages, ['name']), texts };
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, undefined, 2)}\n`);
  console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
}

buildLicenses();
