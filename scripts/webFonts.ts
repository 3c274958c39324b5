import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { hashOf, pathsUnder } from './files';

type Range = [first: number, last: number];

const CACHE_DIR = 'app/.expo/fonts';
const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
/** A browser downloads a cut only when the page has one of its letters, and draws other scripts in its own fonts. */
const CUTS: Record<string, Range[]> = {
  whole: [
    [0x20, 0x52f],
    [0x1d00, 0x1fff],
    [0x2010, 0x2bff],
  ],
  latin: [
    [0x20, 0xff],
    [0x2010, 0x2026],
    [0x2190, 0x2193],
    [0x2212, 0x2212],
  ],
};

/** As `star` is in 'star', and every arrow in `arrow-${direction}-outline`. */
const QUOTED_NAME = /(?<=['"`])([a-z-]+|[a-z-]*\$\{[^}]*\}[a-z-]*-outline)(?=['"`])/g;

const { resolve } = createRequire(import.meta.url);
const lettersOf = (ranges: Range[]) =>
  ranges.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, index) => first + index));

/** The icons whose names appear in the app's source. */
function iconsInUse(): number[] {
  const glyphMap = resolve(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
  );
  const glyphs = Object.entries<number>(JSON.parse(readFileSync(glyphMap, 'utf8')));
  const names = pathsUnder('app/src')
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(QUOTED_NAME) ?? [])
    .map((name) => name.replace(/\$\{.*\}/, '.+'));
  const isInUse = new RegExp(`^(${names.join('|')})$`);
  return glyphs.filter(([name]) => isInUse.test(name)).map(([, letter]) => letter);
}

/** Cuts a font down to some letters, and returns its address. Cutting is slow, so the result is kept. */
async function addCut(webDir: string, name: string, font: Buffer, letters: number[]): Promise<string> {
  const options = {
    targetFormat: 'woff2',
    keepFeatures: ['ccmp', 'kern', 'mark', 'mkmk', 'tnum'],
    noHinting: true,
  } as const;
  const file = `${name}.${hashOf(hashOf(font) + JSON.stringify([letters, options]))}.woff2`;
  const kept = join(CACHE_DIR, file);
  if (!existsSync(kept))
    writeFileSync(kept, await subsetFont(font, String.fromCodePoint(...letters), options));
  writeFileSync(join(webDir, 'fonts', file), readFileSync(kept));
  return `/fonts/${file}`;
}

/** Gives an exported web app small WOFF2 fonts in place of the phones' whole ones. */
export async function addWebFonts(webDir: string): Promise<void> {
  for (const dir of [CACHE_DIR, join(webDir, 'fonts')]) mkdirSync(dir, { recursive: true });

  const iconFont = pathsUnder(webDir).find((path) => /Ionicons\..*ttf$/.test(path))!;
  const icons = await addCut(webDir, 'Ionicons', readFileSync(iconFont), iconsInUse());
  rmSync(iconFont);
  const faces = [`font-family: Ionicons; src: url(${icons}); font-display: block`];

  for (const weight of WEIGHTS) {
    const font = readFileSync(resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
    for (const [cut, ranges] of Object.entries(CUTS)) {
      const url = await addCut(webDir, `Inter_${weight}-${cut}`, font, lettersOf(ranges));
      const range = ranges.map(([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`);
      faces.push(
        `font-family: Inter_${weight}; src: url(${url}); font-display: swap; unicode-range: ${range}`,
      );
    }
  }

  const page = join(webDir, 'index.html');
  const style = `<style>${faces.map((face) => `@font-face { ${face} }`).join('\n')}</style>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${style}</head>`));
}
