import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactFontScale } from '@components/fontScale';
import type { ViewArea } from '@components/map/cameraMath';
import { StatusCard } from '@components/map/StatusCard';
import { createThemedStyles } from '@hooks/useTheme';
import type { GridSize } from '@model/geometry';
import type { InputMode } from '@model/project';
import { returnToPreviousStep } from '@store/inputDraftStore';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

/** In points. */
export const STAGE_MARGIN = SPACING.md;
const SIDE_PANEL_WIDTH = 320;

interface StepLayoutProps {
  mode: InputMode;
  title: string;
  subtitle: string;
  hint?: ReactNode;
  /** The stage is the area beside the panel. */
  renderStage: (stage: ViewArea) => ReactNode;
  /** The step's settings. They scroll when the panel is too small. */
  children: ReactNode;
  footer: ReactNode;
}

/** A canvas under a floating header, with a panel below it or, in landscape, beside it. */
export function StepLayout({
  mode,
  title,
  subtitle,
  hint,
  renderStage,
  children,
  footer,
}: StepLayoutProps): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const [size, setSize] = useState<GridSize>();
  const [headerHeight, setHeaderHeight] = useState<number>();
  const isLandscape = frame.width > frame.height;
  const insets = {
    top: safeArea.top + (headerHeight ?? 0) + 2 * STAGE_MARGIN,
    right: STAGE_MARGIN,
    bottom: (isLandscape ? safeArea.bottom : 0) + TOUCH_TARGET + 2 * STAGE_MARGIN,
    left: safeArea.left + STAGE_MARGIN,
  };
  const sidePanelStyle = {
    width: SIDE_PANEL_WIDTH + safeArea.right,
    paddingTop: safeArea.top,
    paddingRight: safeArea.right,
  };

  return (
    <View style={[styles.screen, isLandscape && styles.landscape]}>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that another one covers may be laid out with no size.
          if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
        }}
      >
        {size && headerHeight !== undefined && renderStage({ size, insets })}
        <View
          style={[
            styles.header,
            { marginTop: safeArea.top + STAGE_MARGIN, paddingLeft: insets.left },
          ]}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0) setHeaderHeight(layout.height);
          }}
        >
          <CompactFontScale>
            <StatusCard
              title={title}
              subtitle={subtitle}
              onBack={() => returnToPreviousStep(mode)}
            />
            {hint}
          </CompactFontScale>
        </View>
      </View>
      <View
        style={[
          styles.panel,
          isLandscape ? [styles.sidePanel, sidePanelStyle] : styles.bottomPanel,
          { paddingBottom: safeArea.bottom },
        ]}
      >
        <CompactFontScale>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.settings}>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </CompactFontScale>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceSunken },
  landscape: { flexDirection: 'row' },
  stage: { flex: 1 },
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingRight: STAGE_MARGIN,
    pointerEvents: 'box-none',
  },
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  bottomPanel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '50%',
    alignSelf: 'center',
    borderTopRightRadius: RADIUS.sheet,
  },
  sidePanel: { borderBottomLeftRadius: RADIUS.sheet },
  settings: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SPACING.gutter },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
}));
