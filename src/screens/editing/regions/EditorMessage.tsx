import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint } from '@components/Hint';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import type { RegionTool } from '@editing/tools';
import { useOpenMap } from '@store/mapStore';

import type { EditFeedback } from './describeEdit';
import { FloatingNote } from './FloatingNote';

const FEEDBACK_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface EditorMessageProps {
  feedback?: EditFeedback;
  tool: RegionTool;
  editCount: number;
  restoredCount: number;
  onClearFeedback: () => void;
}

/** The most urgent message. Showing only one keeps the map in view on a small phone. */
export function EditorMessage({
  feedback,
  tool,
  editCount,
  restoredCount,
  onClearFeedback,
}: EditorMessageProps): ReactElement | null {
  const { t } = useTranslation();
  const { parentPlanetId } = useOpenMap().project;
  if (feedback) {
    const icon = <Icon name={FEEDBACK_ICONS[feedback.tone]} color={feedback.tone} />;
    return (
      <FloatingNote
        testID="regions-feedback"
        variant="caption"
        leading={icon}
        message={feedback.message}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.gotIt')}
            onPress={onClearFeedback}
          />
        }
      />
    );
  }
  if (tool === 'paint') return <Hint id="paint-gestures" message={t('editing.regions.paintTip')} />;
  if (editCount > 0 && editCount === restoredCount) {
    const icon = <Icon name="time-outline" color="primary" />;
    const message = t('editing.regions.restored', { count: restoredCount });
    return (
      <FloatingNote testID="regions-restored" variant="caption" leading={icon} message={message} />
    );
  }
  if (!parentPlanetId || editCount > 0) return null;
  const icon = <Icon name="planet-outline" color="primary" />;
  return (
    <FloatingNote
      testID="regions-scope"
      variant="caption"
      leading={icon}
      message={t('editing.regionOnly')}
    />
  );
}
