import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@hooks/useTheme';
import { getTint, type Tone } from '@theme/tokens';

import { Icon, type IconName } from './Icon';

/** Shares of the tile's side. */
const ICON_SHARE = 0.54;
const RADIUS_SHARE = 0.3;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps): ReactElement {
  const backgroundColor = getTint(useTheme().colors[tone]);
  const borderRadius = size * RADIUS_SHARE;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * ICON_SHARE)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
