import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ViewArea } from '@components/map/cameraMath';
import { SPACING, TOUCH_TARGET } from '@theme/tokens';

import { STAGE_MARGIN } from './StepLayout';

/** The row of round buttons at the bottom of a stage. */
export function StageControls({
  stage,
  children,
}: {
  stage: ViewArea;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.controls, { bottom: stage.insets.bottom - TOUCH_TARGET - STAGE_MARGIN }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: STAGE_MARGIN, flexDirection: 'row', gap: SPACING.sm },
});
