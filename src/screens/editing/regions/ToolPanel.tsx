import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@components/Icon';
import { ToolPicker } from '@components/ToolPicker';
import { REGION_TOOLS, type RegionTool } from '@editing/tools';
import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS, SPACING } from '@theme/tokens';

const TOOL_ICONS: Record<RegionTool, IconName> = {
  select: 'hand-left-outline',
  merge: 'git-merge-outline',
  remove: 'trash-outline',
  paint: 'brush-outline',
  split: 'git-branch-outline',
};
/** In points. Where two of these fit, as on a tablet, the tools and buttons share a row. */
const GROUP_WIDTH = 290;
const MAX_PANEL_WIDTH = 720;

interface ToolPanelProps {
  tool: RegionTool;
  onChange: (tool: RegionTool) => void;
  onHeightChange: (height: number) => void;
  /** The session's buttons. */
  children: ReactNode;
}

export function ToolPanel({
  tool,
  onChange,
  onHeightChange,
  children,
}: ToolPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const options = REGION_TOOLS.map((value) => ({
    value,
    icon: TOOL_ICONS[value],
    label: t(`editing.regions.tools.${value}`),
  }));
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      <View style={styles.group}>
        <ToolPicker
          testID="regions-tool"
          label={t('editing.regions.toolbar')}
          options={options}
          value={tool}
          onChange={onChange}
        />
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
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: GROUP_WIDTH },
}));
