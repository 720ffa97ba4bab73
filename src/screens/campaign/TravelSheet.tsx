import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertBoxToRect, getBoundingBox } from '@cartography/labels/boxes';
import type { Journey } from '@cartography/travel/journey';
import { CompactFontScale } from '@components/fontScale';
import { IconButton } from '@components/IconButton';
import { getLabelFitProps } from '@components/labelFit';
import { getFitPose, isPointClear } from '@components/map/cameraMath';
import type { Camera } from '@components/map/useCamera';
import { useRevealAboveSheet } from '@components/map/useRevealAboveSheet';
import { ScalePressable } from '@components/ScalePressable';
import { Sheet } from '@components/Sheet';
import { Text } from '@components/Text';
import { createThemedStyles } from '@hooks/useTheme';
import type { WorldMap } from '@model/worldMap';
import { SearchSheet } from '@screens/viewer/search/SearchSheet';
import { RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

import { JourneySummary } from './JourneySummary';
import { createWaypoint, type JourneyEnd, type TravelTool } from './waypoints';

/** Leaves room above the sheet for the route. */
const MAX_HEIGHT_SHARE = 0.55;

interface TravelSheetProps {
  map: WorldMap;
  camera: Camera;
  tool: TravelTool;
  journey: Journey | undefined;
  onChange: (tool: TravelTool) => void;
  onClose: () => void;
}

export function TravelSheet({
  map,
  camera,
  tool,
  journey,
  onChange,
  onClose,
}: TravelSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchedEnd, setSearchedEnd] = useState<JourneyEnd>();

  const setSheetHeight = useRevealAboveSheet(camera, {
    target: journey,
    clearance: SPACING.xxl,
    getPose({ legs }, viewport, insets) {
      const points = [
        ...compact([tool.from?.point, tool.to?.point]),
        ...legs.flatMap((leg) => leg.points),
      ];
      if (points.every((point) => isPointClear(point, viewport, insets))) return undefined;
      return getFitPose(convertBoxToRect(getBoundingBox(points)), viewport, insets, viewport.scale);
    },
  });

  if (searchedEnd) {
    return (
      <SearchSheet
        map={map}
        onClose={() => setSearchedEnd(undefined)}
        onShowEntity={(entity) => {
          onChange({ ...tool, [searchedEnd]: createWaypoint(map, entity) });
          setSearchedEnd(undefined);
        }}
      />
    );
  }

  function renderEnd(end: JourneyEnd): ReactElement {
    const name = tool[end]?.name ?? t('common.search');
    return (
      <ScalePressable
        testID={`travel-${end}`}
        onPress={() => setSearchedEnd(end)}
        style={styles.end}
      >
        <Text variant="caption" color="textMuted">
          {t(`campaign.travel.${end}`)}
        </Text>
        <Text variant="row" color={tool[end] ? 'text' : 'primary'} {...getLabelFitProps(name)}>
          {name}
        </Text>
      </ScalePressable>
    );
  }

  return (
    <Sheet
      hasBackdrop={false}
      maxHeightShare={MAX_HEIGHT_SHARE}
      title={t('campaign.actions.travel')}
      subtitle={
        journey
          ? undefined
          : t(tool.from ? 'campaign.travel.chooseTo' : 'campaign.travel.chooseFrom')
      }
      onClose={onClose}
      onHeightChange={setSheetHeight}
    >
      <CompactFontScale>
        <View style={styles.ends}>
          {renderEnd('from')}
          <IconButton
            icon="swap-horizontal"
            variant="plain"
            label={t('campaign.travel.swap')}
            isDisabled={!journey}
            onPress={() => onChange({ ...tool, from: tool.to, to: tool.from })}
          />
          {renderEnd('to')}
        </View>
      </CompactFontScale>
      {journey && <JourneySummary journey={journey} />}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ends: { flexDirection: 'row', alignItems: 'center' },
  end: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceSunken,
  },
}));
