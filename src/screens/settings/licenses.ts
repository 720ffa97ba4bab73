import { partition, startCase } from 'es-toolkit';

import licenses from '../../../assets/licenses.json';

const FONT_PACKAGE_SCOPE = '@expo-google-fonts/';

/** `npm run build-licenses` writes these records. */
export type LicensedPackage = (typeof licenses.packages)[number];

const [fontPackages, libraryPackages] = partition(licenses.packages, ({ name }) =>
  name.startsWith(FONT_PACKAGE_SCOPE),
);

export const LIBRARY_LICENSES: LicensedPackage[] = libraryPackages;
export const FONT_LICENSES: LicensedPackage[] = fontPackages.map((fontPackage) => ({
  ...fontPackage,
  name: startCase(fontPackage.name.replace(FONT_PACKAGE_SCOPE, '')),
}));

/** Empty for a package that names its licence but publishes no text. */
export function getLicenseTexts({ textIndices }: LicensedPackage): string[] {
  return textIndices.map((index) => licenses.texts[index]);
}
