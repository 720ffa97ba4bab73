import sanitizeFileName from 'sanitize-filename';

const FALLBACK_STEM = 'Landfold';
/** Phones pass files around as URIs, in which these characters are reserved or invalid. */
const URI_SYNTAX = /[%#[\]{}^`]/g;

/** A file name that every platform accepts, made of `mapName` and `suffix`, such as `-2x.png`. */
export function getSafeFileName(mapName: string, suffix: string): string {
  const stem = sanitizeFileName(mapName.replace(URI_SYNTAX, ' '), { replacement: ' ' })
    .replace(/^[. ]+/, '')
    .replace(/ +/g, ' ')
    .trim();
  return (stem || FALLBACK_STEM) + suffix;
}
