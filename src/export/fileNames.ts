import filenamify from 'filenamify/browser';

const FALLBACK_STEM = 'Landfold';

/** A file name that every platform accepts, made of `mapName` and `suffix`, such as `-2x.png`. */
export function getSafeFileName(mapName: string, suffix: string): string {
  // Phones pass files to other apps as URIs, in which % and # have meanings of their own.
  const stem = filenamify(mapName.replace(/[%#]/g, ' '), { replacement: ' ' })
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return filenamify((stem || FALLBACK_STEM) + suffix, { replacement: '_', maxLength: 255 });
}
