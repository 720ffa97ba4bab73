import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@components/Icon';
import { FLOATING_FONT_SCALE } from '@components/map/StatusCard';
import { ScalePressable } from '@components/ScalePressable';
import { Text } from '@components/Text';
import { REGION_TOOLS, type RegionTool } from '@editing/tools';
import { createThemedStyles } from '@hooks/useTheme';
import { getTint, RADIUS, SPACING } from '@theme/tokens';

const TOOL_ICONS: Record<RegionTool, IconName> = {
  select: 'hand-left-outline',
  merge: 'git-merge-outline',
  remove: 'trash-outline',
  paint: 'brush-outline',
  split: 'git-branch-outline',
};
/** In points. Where two of these fit, as in landscape, the tools and buttons share a row. */
const GROUP_WIDTH = 290;
const MAX_PANEL_WIDTH = 720;

interface ToolPanelProps {
  tool: RegionTool;
  onChange: (tool: RegionTool) => void;
  /** The session's buttons. */
  children: ReactNode;
}

export function ToolPanel({ tool, onChange, children }: ToolPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>
      <View
        role="radiogroup"
        aria-label={t('editing.regions.toolbar')}
        style={[styles.group, styles.tools]}
      >
        {REGION_TOOLS.map((option) => {
          const color = option === tool ? 'primary' : 'text';
          return (
            <ScalePressable
              key={option}
              testID={`regions-tool-${option}`}
              role="radio"
              aria-checked={option === tool}
              onPress={() => onChange(option)}
              style={[styles.tool, option === tool && styles.chosenTool]}
            >
              <Icon name={TOOL_ICONS[option]} size={22} color={color} />
              <Text variant="micro" color={color} maxFontSizeMultiplier={FLOATING_FONT_SCALE}>
                {t(`editing.regions.tools.${option}`)}
              </Text>
            </ScalePressable>
          );
        })}
      </View>
      <View style={styles.group}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  panel: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: GROUP_WIDTH },
  tools: { flexDirection: 'row' },
  tool: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  chosenTool: { backgroundColor: getTint(colors.primary) },
}));
