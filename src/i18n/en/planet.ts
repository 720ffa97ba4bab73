export const planet = {
  canvasLabel: 'The planet {{name}}. Use New Region to map part of it.',
  hint: 'Drag to turn the planet. Tap the land you want to map in detail.',
  regionCount_one: '{{count, number}} region',
  regionCount_other: '{{count, number}} regions',
  projections: { globe: 'Globe', flat: 'Flat map' },
  show: {
    globe: 'Show the globe',
    flat: 'Show the flat map',
    terrain: 'Show terrain',
    political: 'Show nations',
    wholePlanet: 'Show the whole planet',
  },
  toolbar: { newRegion: 'New Region', regions: 'Regions' },
  frame: {
    submit: 'Make Detailed Map',
    shrink: 'Make the frame smaller',
    enlarge: 'Make the frame larger',
    remove: 'Remove the frame',
    status: {
      free: 'Drag the frame to move it, or a corner to resize it.',
      snapped: 'Lined up with the region beside it. The two maps will match along their edge.',
      overlapping: 'Overlaps {{name}}. The land is the same, but this map’s towns will be its own.',
      tooLittleLand: 'Too little land to map. Move the frame over a coast.',
      nearPole: 'Too near the pole to map. Move the frame toward the equator.',
    },
  },
  regions: {
    width: '{{distance}} wide',
    emptyTitle: 'No regions yet',
    emptyMessage:
      'A region is a detailed map of part of this planet, with its own valleys, towns and roads.',
  },
};
