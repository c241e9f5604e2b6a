// Rebuilds the app's icon font from the Material Design Icons names that occur as strings in the source.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { pickBy } from 'es-toolkit';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORIES = ['frontend/src', 'dashboard/src', 'dev/preview'];
const OUTPUT_DIRECTORY = 'frontend/assets';
const FULL_FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
);

async function readSources(directory: string): Promise<string[]> {
  const paths = (await readdir(directory, { recursive: true })).filter((path) => /(?<!\.test)\.tsx?$/.test(path));
  return Promise.all(paths.map((path) => readFile(join(directory, path), 'utf8')));
}

const source = (await Promise.all(SOURCE_DIRECTORIES.map(readSources))).flat().join('\n');
const quotedNames = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
const glyphs = pickBy(allGlyphs, (_codePoint, name) => quotedNames.has(name));

const font = await subsetFont(await readFile(FULL_FONT_PATH), String.fromCodePoint(...Object.values(glyphs)));
await writeFile(join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
await writeFile(join(OUTPUT_DIRECTORY, 'icons.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
console.log(`Wrote ${Object.keys(glyphs).length} icons (${font.length} bytes) to ${OUTPUT_DIRECTORY}`);
