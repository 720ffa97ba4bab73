import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useViewerArea } from './viewerLayout';

function getInsets(width, height, sheetHeight) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
  return renderHook(() => useViewerArea(sheetHeight)).result.current.insets;
}

test('a phone in landscape leaves the map its whole height', () => {
  expect(getInsets(844, 390)).toMatchObject({ top: 0, bottom: 0 });
});

test('a tablet in landscape keeps its bars above and below the map', () => {
  expect(getInsets(1180, 820)).toMatchObject({ left: 0, right: 0 });
});

test('a sheet covers the bottom of a phone in portrait', () => {
  expect(getInsets(360, 640, 300)).toMatchObject({ left: 0, bottom: 300 });
});

test('a sheet takes the left half of a small phone in landscape', () => {
  expect(getInsets(640, 360, 300)).toMatchObject({ left: 320, bottom: 0 });
});
