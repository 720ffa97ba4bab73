export const exporting = {
  title: 'Export',
  format: 'Format',
  fullView: 'Full view: secrets and notes are included.',
  playerView: 'Player view: secrets and notes are left out.',
  preparing: 'Preparing the file',
  saved: 'Saved {{name}}',
  outOfMemory: 'This device doesn’t have enough free memory for a file of this size.',
  png: {
    title: 'PNG image',
    preview: 'Preview of the image',
    resolution: 'Resolution',
    size: '{{style}} · {{width}} × {{height}} pixels',
    useSmaller: 'Try 2× instead',
  },
  json: {
    title: 'JSON data',
    nothingChosen: 'Choose at least one kind of data.',
    sections: {
      nations: 'Nations',
      cities: 'Cities',
      deposits: 'Deposits',
      roads: 'Roads',
      rivers: 'Rivers',
      landmarks: 'Landmarks',
    },
  },
  more: 'More exports',
  formats: {
    gazetteer: {
      title: 'Gazetteer',
      summary: 'Markdown for a wiki or notes app',
      details:
        'A readable list of every nation, province and town, with populations, economies and your notes.',
    },
    geoJson: {
      title: 'GeoJSON',
      summary: 'For QGIS and web maps',
      details: 'Borders, places, rivers and roads in longitude and latitude. All layers line up.',
    },
    heightmapPng: {
      title: 'Heightmap',
      summary: '16-bit grayscale PNG',
      details:
        '{{width}} × {{height}} pixels. Black is the lowest point and white the highest; the file name gives both heights.',
    },
    unityRaw: {
      title: 'Unity terrain',
      summary: '16-bit RAW heightmap',
      details:
        '{{width}} × {{height}} samples, little-endian (byte order “Windows”). The file name gives the height range.',
    },
    unrealRaw: {
      title: 'Unreal landscape',
      summary: '16-bit RAW heightmap',
      details:
        '{{width}} × {{height}} samples, little-endian. The file name gives the height range.',
    },
  },
};
