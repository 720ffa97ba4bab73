import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@components/Icon';
import { IconLabel } from '@components/IconLabel';
import { ScalePressable } from '@components/ScalePressable';
import { createThemedStyles } from '@hooks/useTheme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@theme/tokens';

const TABS = [
  { name: 'Library', titleKey: 'library.title', icon: 'albums' },
  { name: 'Create', titleKey: 'create.title', icon: 'add' },
  { name: 'Settings', titleKey: 'settings.title', icon: 'settings' },
] as const;

/** In points. */
const ICON_SIZE = 24;
const RAISED_BUTTON_SIZE = 60;

/** iOS has no trait for the tab role: VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(index: number): void {
    const { key, name } = state.routes[index];
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, titleKey, icon }, index) => {
        const isSelected = state.index === index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <ScalePressable
            key={name}
            testID={`tab-${name}`}
            role={TAB_ROLE}
            aria-label={t(titleKey)}
            aria-selected={isSelected}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            {name === 'Create' ? (
              <View style={styles.raisedButton}>
                <Icon name={icon} size={30} color="onPrimary" />
              </View>
            ) : (
              <Icon name={isSelected ? icon : `${icon}-outline`} size={ICON_SIZE} color={color} />
            )}
            <IconLabel label={t(titleKey)} color={color} />
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  raisedButton: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    marginTop: ICON_SIZE - RAISED_BUTTON_SIZE,
    marginBottom: -SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SPACING.xs,
    borderColor: colors.surface,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
