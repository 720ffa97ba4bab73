import type { IconName } from '@components/Icon';
import type { MapMode } from '@model/project';
import type { Tone } from '@theme/tokens';

export const MODE_APPEARANCE: Record<MapMode, { icon: IconName; tone: Tone }> = {
  random: { icon: 'dice', tone: 'primary' },
  outline: { icon: 'pencil', tone: 'warning' },
  fromMap: { icon: 'image', tone: 'success' },
  planet: { icon: 'planet', tone: 'violet' },
  planetRegion: { icon: 'scan', tone: 'violet' },
};
