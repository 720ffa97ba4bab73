import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@components/IconButton';
import type { ViewArea } from '@components/map/cameraMath';
import type { StrokeHandlers } from '@components/map/useMapGestures';
import { readColorAt } from '@imaging/colors/legend';
import { getImageRect } from '@imaging/maskGrid';
import type { RgbaImage } from '@model/generationRequest';
import { isInsideGrid, type Point } from '@model/geometry';
import { playHaptic } from '@store/haptics';

import { MaskCanvas } from '../canvas/MaskCanvas';
import { useMaskCamera } from '../canvas/useMaskCamera';

import { Magnifier, type ColorSample } from './Magnifier';

interface SamplingCanvasProps {
  stage: ViewArea;
  image: RgbaImage;
  controls: ReactNode;
  onSample: (color: string) => void;
}

/** Shows the classified mask. Under a finger it shows the picture, and samples where it lifts. */
export function SamplingCanvas({
  stage,
  image,
  controls,
  onSample,
}: SamplingCanvasProps): ReactElement {
  const { t } = useTranslation();
  const camera = useMaskCamera(stage);
  const [isPictureChosen, setIsPictureChosen] = useState(false);
  const [isSampling, setIsSampling] = useState(false);
  const sample = useSharedValue<ColorSample>({ point: [0, 0] });
  // A write to a shared value reaches the UI thread later, so it cannot be read back at once.
  const colorRef = useRef<string>(undefined);

  function moveSample(point: Point): void {
    const { x, y } = getImageRect(image);
    const pixel: Point = [point[0] - x, point[1] - y];
    colorRef.current = isInsideGrid(image, pixel) ? readColorAt(image, pixel) : undefined;
    sample.set({ point, color: colorRef.current });
  }

  const stroke: StrokeHandlers = {
    onStart(point) {
      moveSample(point);
      setIsSampling(true);
    },
    onMove: moveSample,
    onEnd() {
      setIsSampling(false);
      if (!colorRef.current) return;
      playHaptic('selection');
      onSample(colorRef.current);
    },
    onCancel: () => setIsSampling(false),
  };

  return (
    <MaskCanvas
      mode="fromMap"
      stage={stage}
      camera={camera}
      stroke={stroke}
      isPhotoShown={isPictureChosen || isSampling}
      overlay={
        isSampling && (
          <Magnifier
            image={image}
            sample={sample}
            viewport={camera.viewport}
            minY={stage.insets.top}
          />
        )
      }
      controls={
        <>
          <IconButton
            testID="legend-show-picture"
            variant="floating"
            icon="image-outline"
            label={t('input.legend.showPicture')}
            isSelected={isPictureChosen}
            onPress={() => setIsPictureChosen(!isPictureChosen)}
          />
          {controls}
        </>
      }
    />
  );
}
