import { renderHook } from '@testing-library/react-native';

import { useMaskCamera } from './useMaskCamera';

const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const smallStage = { size: { width: 256, height: 600 }, insets };
const largeStage = { size: { width: 512, height: 600 }, insets };

beforeEach(() => jest.useFakeTimers());

test('a fitted mask is fitted again when its stage grows', () => {
  const { result, rerender } = renderHook(useMaskCamera, { initialProps: smallStage });
  rerender(largeStage);
  expect(result.current.getTargetPose().scale).toBe(0.5);
});

test('a zoomed mask keeps its zoom when its stage grows', () => {
  const { result, rerender } = renderHook(useMaskCamera, { initialProps: smallStage });
  result.current.moveTo({ centerX: 100, centerY: 100, scale: 3 });
  rerender(largeStage);
  expect(result.current.getTargetPose().scale).toBe(3);
});
