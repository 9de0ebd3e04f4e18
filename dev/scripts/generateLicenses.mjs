// Writes the licences of the packages that ship: those in the source maps of `npm run build`, and
// the app's direct dependencies, which add native code and fonts. With --check, it only compares.
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths.mjs';

const BUILD_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const OUTPUT_PATH = path.join(MOBILE_DIRECTORY, 'src/screens/help/licenses.json');
const MAX_BYTE_COUNT = 100_000;
const PACKAGE_PATH_PATTERN = /(?:mobile\/)?(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(?!.*\.m?js$)/i;
// Supplies the terms for an MIT-licensed package that is published without a licence file.
const MIT_TERMS_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react/LICENSE');
// Some packages of these scopes state no licence. The named one comes from the same repository.
const LICENSED_PACKAGES_BY_SCOPE = { '@tamagui': '@tamagui/core' };

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function listBundledDirectories() {
  const mapNames = readdirSync(BUILD_DIRECTORY, { recursive: true }).filter((fileName) =>
    fileName.endsWith('.map'),
  );
  if (mapNames.length === 0) throw new Error('mobile/dist has no source map. Run: npm run build');
  return mapNames
    .flatMap((fileName) => readJson(path.join(BUILD_DIRECTORY, fileName)).sources)
    .flatMap((source) => source.match(PACKAGE_PATH_PATTERN) ?? [])
    .map((directory) => path.resolve(ROOT_DIRECTORY, directory));
}

function listDependencyDirectories() {
  const { dependencies } = readJson(path.join(MOBILE_DIRECTORY, 'package.json'));
  return Object.keys(dependencies).map((name) =>
    [MOBILE_DIRECTORY, ROOT_DIRECTORY]
      .map((directory) => path.join(directory, 'node_modules', name))
      .find(existsSync),
  );
}

function readParagraphs(filePath) {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

function readPackage(directory) {
  const { name, license, author } = readJson(path.join(directory, 'package.json'));
  const licensedName = LICENSED_PACKAGES_BY_SCOPE[name.split('/')[0]];
  if (!license && licensedName) {
    return { ...readPackage(path.join(ROOT_DIRECTORY, 'node_modules', licensedName)), name };
  }
  const paragraphs = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => readParagraphs(path.join(directory, fileName)));
  if (paragraphs.length > 0) return { name, license, paragraphs };
  if (license !== 'MIT') throw new Error(`name=${name} has license=${license} and no licence file`);
  const holder = author?.name ?? author ?? `the authors of ${name}`;
  const terms = readParagraphs(MIT_TERMS_PATH).slice(-3);
  return { name, license, paragraphs: [`Copyright (c) ${holder}`, ...terms] };
}

const directories = [...new Set([...listBundledDirectories(), ...listDependencyDirectories()])];
const packagesByName = new Map(
  directories
    .sort()
    .map(readPackage)
    .map((item) => [item.name, item]),
);
const packages = [...packagesByName.keys()].sort().map((name) => packagesByName.get(name));
// Most licences differ only in their copyright line, so each distinct paragraph is stored once.
const paragraphs = [...new Set(packages.flatMap((item) => item.paragraphs))];
const content = `${JSON.stringify({
  packages: packages.map(({ name, license, paragraphs: ownParagraphs }) => ({
    name,
    license,
    paragraphIndexes: ownParagraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
  })),
  paragraphs,
})}\n`;

const byteCount = Buffer.byteLength(content);
if (byteCount > MAX_BYTE_COUNT) {
  throw new Error(`byteCount=${byteCount} exceeds MAX_BYTE_COUNT=${MAX_BYTE_COUNT}`);
}
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, content);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== content) {
  throw new Error('licenses.json is out of date. Run: node dev/scripts/generateLicenses.mjs');
}
