import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScrolled } from '@hooks/useIsScrolled';
import { createThemedStyles } from '@hooks/useTheme';
import { MAX_CONTENT_WIDTH, SPACING } from '@theme/tokens';

import { Divider } from './Divider';
import { CompactFontScale } from './fontScale';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** In points. A grid takes more of a tablet's width than a form. */
  maxWidth?: number;
  children: ReactNode;
}

/** The frame of every screen but the viewers: background, safe areas, gutter and keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  maxWidth = MAX_CONTENT_WIDTH,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [isScrolled, onScroll] = useIsScrolled();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Without a footer, the content scrolls under the home indicator.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;
  const columnStyle = [styles.column, { maxWidth }];
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset - scrollInset,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ? (
          <View style={[columnStyle, styles.bar]}>
            <CompactFontScale>{header}</CompactFontScale>
          </View>
        ) : null}
        <Divider isVisible={isScrollable && isScrolled} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              columnStyle,
              styles.scrollContent,
              { paddingBottom: SPACING.xxl + scrollInset },
            ]}
            onScroll={onScroll}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>{children}</View>
        )}
        {footer ? <Divider isVisible={isScrollable} /> : null}
        {footer ? (
          <View style={[columnStyle, styles.bar]}>
            <CompactFontScale>{footer}</CompactFontScale>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
  },
  bar: { gap: SPACING.md, paddingVertical: SPACING.md },
  scrollContent: { flexGrow: 1, paddingTop: SPACING.xs },
}));
