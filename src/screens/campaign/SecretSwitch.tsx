import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/RowGroup';
import { SwitchRow } from '@components/SwitchRow';
import { useOpenMap } from '@store/mapStore';

/** Absent in player view, where a secret would vanish as soon as it was made. */
export function SecretSwitch(props: {
  value: boolean;
  onChange: (isSecret: boolean) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (useOpenMap().project.viewSettings.isPlayerView) return null;
  return (
    <RowGroup>
      <SwitchRow
        testID="place-secret"
        icon="eye-off"
        tone="violet"
        title={t('campaign.secret.title')}
        description={t('campaign.secret.description')}
        {...props}
      />
    </RowGroup>
  );
}
