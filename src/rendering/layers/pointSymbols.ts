import type { PlacedSymbol, SymbolKind } from '@cartography/labels/types';
import { projectPoint } from '@cartography/lines/projection';

import { drawArtwork } from '../artwork/artwork';
import { DEPOSIT_ARTWORK } from '../artwork/deposits';
import { LANDMARK_ARTWORK } from '../artwork/landmarks';
import { SETTLEMENT_ARTWORK } from '../artwork/settlements';
import type { DrawContext } from '../drawContext';
import type { Painter } from '../painter';
import type { MapStyle } from '../styles/types';

export type ArtworkName = SymbolKind | 'flooded';

const ARTWORK = {
  geometric: { ...SETTLEMENT_ARTWORK.geometric, ...DEPOSIT_ARTWORK, ...LANDMARK_ARTWORK },
  pictorial: { ...SETTLEMENT_ARTWORK.pictorial, ...DEPOSIT_ARTWORK, ...LANDMARK_ARTWORK },
};
/** In screen points. */
const OUTLINE_WIDTHS = { geometric: 0.85, pictorial: 0.65 };
/** A dashed ring tells the game master that players do not see the place. */
const SECRET_RING = { width: 0.9, dash: [1.6, 2.2], radiusFactor: 1.3 };

export function drawPointSymbol(
  painter: Painter,
  style: MapStyle,
  name: ArtworkName,
  placement: { x: number; y: number; radius: number },
): void {
  const strokeWidth = OUTLINE_WIDTHS[style.settlementArtwork];
  const artwork = ARTWORK[style.settlementArtwork][name];
  drawArtwork(painter, artwork, style.symbols, { ...placement, strokeWidth });
}

export function drawPointSymbols(context: DrawContext, symbols: readonly PlacedSymbol[]): void {
  const { painter, style, viewport } = context;
  for (const { kind, radius, isFlooded, isSecret, ...position } of symbols) {
    const [x, y] = projectPoint(viewport, position.x, position.y);
    const isFloodedSettlement = isFlooded && position.ref.kind === 'settlement';
    drawPointSymbol(painter, style, isFloodedSettlement ? 'flooded' : kind, { x, y, radius });
    if (!isSecret) continue;
    const ring = painter.getStrokePaint({ ...SECRET_RING, color: style.symbols.accent });
    painter.canvas.drawCircle(x, y, radius * SECRET_RING.radiusFactor, ring);
  }
}
