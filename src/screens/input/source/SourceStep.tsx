import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import type { IconName } from '@components/Icon';
import { LoadingState } from '@components/LoadingState';
import { Notice } from '@components/Notice';
import { OptionCard } from '@components/OptionCard';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { Text } from '@components/Text';
import type { InputMode } from '@model/project';
import { getServices } from '@services/registry';
import { hasManualWork, resumeDraft, useInputDraft } from '@store/inputDraftStore';
import { showErrorToast } from '@store/toastStore';
import type { Tone } from '@theme/tokens';

import { useSourceActions } from './useSourceActions';

const CARDS = {
  resume: { icon: 'play', tone: 'violet' },
  photos: { icon: 'images', tone: 'primary' },
  image: { icon: 'images', tone: 'primary' },
  camera: { icon: 'camera', tone: 'success' },
  draw: { icon: 'pencil', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export function SourceStep({ mode }: { mode: InputMode }): ReactElement {
  const { t } = useTranslation();
  const { isOpening, failure, openPhoto, openDrawing } = useSourceActions(mode);
  const canResume = useInputDraft(
    mode,
    (draft) => draft.source !== undefined || hasManualWork(draft),
  );

  const renderCard = (name: keyof typeof CARDS, onPress: () => void): ReactElement => (
    <OptionCard
      {...CARDS[name]}
      testID={`source-${name}`}
      title={t(`input.source.${name}.title`)}
      description={t(`input.source.${name}.description`)}
      onPress={onPress}
    />
  );

  const header = <ScreenHeader title={t(`common.modes.${mode}`)} />;
  if (isOpening) {
    return (
      <Screen header={header}>
        <LoadingState label={t('input.source.opening')} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <Text color="textMuted">{t(`input.source.intro.${mode}`)}</Text>
      {failure && (
        <Notice
          icon="alert-circle"
          tone={failure.isPermissionDenied ? 'warning' : 'danger'}
          message={failure.message}
        >
          {failure.isPermissionDenied && (
            <Button
              testID="open-settings"
              variant="secondary"
              icon="settings-outline"
              label={t('input.source.openSettings')}
              onPress={() => getServices().permissions.openSystemSettings().catch(showErrorToast)}
            />
          )}
        </Notice>
      )}
      {canResume && renderCard('resume', () => resumeDraft(mode))}
      {renderCard(mode === 'outline' ? 'photos' : 'image', () => openPhoto('photos'))}
      {renderCard('camera', () => openPhoto('camera'))}
      {mode === 'outline' && renderCard('draw', openDrawing)}
      <Notice icon="lock-closed" tone="textMuted" message={t('input.source.privacy')} />
    </Screen>
  );
}
