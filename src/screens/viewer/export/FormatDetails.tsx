import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { getRawHeightmapSize } from '@export/formats';
import type { GridSize } from '@model/geometry';

import { FORMAT_TILES, type ExtraFormat } from './MoreExports';

function getOutputSize(format: ExtraFormat, { width, height }: GridSize): GridSize {
  if (format !== 'unityRaw' && format !== 'unrealRaw') return { width, height };
  const side = getRawHeightmapSize({ width, height }, format);
  return { width: side, height: side };
}

/** Says what a file in `format` holds. */
export function FormatDetails({
  format,
  grid,
}: {
  format: ExtraFormat;
  grid: GridSize;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        {...FORMAT_TILES[format]}
        title={t(`exporting.formats.${format}.summary`)}
        description={t(`exporting.formats.${format}.details`, { ...getOutputSize(format, grid) })}
      />
    </RowGroup>
  );
}
