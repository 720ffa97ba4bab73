import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@components/Button';
import { Icon, type IconName } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import { useBackHandler } from '@hooks/useBackHandler';
import { useFormatters } from '@hooks/useFormatters';
import { createThemedStyles } from '@hooks/useTheme';
import { getFrameSizeKm, MAX_FRAME_WIDTH_KM, MIN_FRAME_WIDTH_KM } from '@model/regionFrame';
import { KM_PER_UNIT } from '@model/viewSettings';
import { playHaptic } from '@store/haptics';
import { RADIUS, SPACING, type Tone } from '@theme/tokens';

import type { CheckedDraft } from './useFrameDraft';

interface FramePanelProps {
  draft: CheckedDraft;
  onScale: (factor: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

const STATUS_APPEARANCES = {
  free: { icon: 'move-outline', tone: 'textMuted' },
  snapped: { icon: 'magnet-outline', tone: 'success' },
  overlapping: { icon: 'copy-outline', tone: 'warning' },
  tooLittleLand: { icon: 'water-outline', tone: 'danger' },
  nearPole: { icon: 'snow-outline', tone: 'danger' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

const SCALE_STEP = 1.25;
/** Two lines, so that the panel keeps its height while a drag changes the status. */
const STATUS_HEIGHT = 36;

function getStatus(draft: CheckedDraft): keyof typeof STATUS_APPEARANCES {
  if (draft.problem) return draft.problem;
  if (draft.overlappedRegionName !== undefined) return 'overlapping';
  return draft.isSnapped ? 'snapped' : 'free';
}

/** The size and status of the region frame, and the button that maps it. */
export function FramePanel({ draft, onScale, onSubmit, onClose }: FramePanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDistance, distanceUnit } = useFormatters();
  const styles = useStyles();
  const { widthKm, heightKm } = getFrameSizeKm(draft.rect);
  const status = getStatus(draft);
  const { icon, tone } = STATUS_APPEARANCES[status];
  useBackHandler(useIsFocused(), onClose);
  useEffect(() => {
    if (draft.isSnapped) playHaptic('selection');
  }, [draft.isSnapped]);

  return (
    <View testID="frame-panel" style={styles.panel}>
      <View style={styles.row}>
        <Text
          testID="frame-size"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          variant="row"
          style={styles.text}
        >
          {`${formatNumber(widthKm / KM_PER_UNIT[distanceUnit])} × ${formatDistance(heightKm)}`}
        </Text>
        <IconButton
          testID="frame-shrink"
          icon="remove"
          variant="tinted"
          label={t('planet.frame.shrink')}
          isDisabled={Math.round(widthKm) <= MIN_FRAME_WIDTH_KM}
          onPress={() => onScale(1 / SCALE_STEP)}
        />
        <IconButton
          testID="frame-enlarge"
          icon="add"
          variant="tinted"
          label={t('planet.frame.enlarge')}
          isDisabled={Math.round(widthKm) >= MAX_FRAME_WIDTH_KM}
          onPress={() => onScale(SCALE_STEP)}
        />
        <IconButton
          testID="frame-close"
          icon="close"
          variant="plain"
          label={t('planet.frame.remove')}
          onPress={onClose}
        />
      </View>
      <View testID={`frame-status-${status}`} style={[styles.row, styles.status]}>
        <Icon name={icon} color={tone} />
        <Text variant="caption" color={tone} aria-live="polite" style={styles.text}>
          {t(`planet.frame.status.${status}`, { name: draft.overlappedRegionName ?? '' })}
        </Text>
      </View>
      <Button
        testID="frame-submit"
        label={t('planet.frame.submit')}
        isDisabled={draft.problem !== undefined}
        onPress={onSubmit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.xs },
  status: { minHeight: STATUS_HEIGHT, marginBottom: SPACING.xs },
  text: { flex: 1, fontVariant: ['tabular-nums'] },
}));
