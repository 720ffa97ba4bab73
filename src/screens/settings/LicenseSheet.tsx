import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@components/Sheet';
import { Text } from '@components/Text';

import { getLicenseTexts, type LicensedPackage } from './licenses';

interface LicenseSheetProps {
  licensedPackage: LicensedPackage;
  onClose: () => void;
}

export function LicenseSheet({ licensedPackage, onClose }: LicenseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { name, license } = licensedPackage;
  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="label">{t('settings.about.licensedUnder', { license })}</Text>
      {getLicenseTexts(licensedPackage).map((text, index) => (
        <Text key={index} variant="caption" color="textMuted">
          {text}
        </Text>
      ))}
    </Sheet>
  );
}
