export const gazetteer = {
  capital: 'Capital',
  population: 'Population',
  area: 'Area',
  economy: 'Economy',
  mines: 'Mines',
  flooded: 'Under water',
  landmarks: 'Landmarks',
};
