/** The colours of a mask and of the tools over a photo. Like a map's, they ignore the theme. */
export const MASK_COLORS = {
  sea: '#8FBEE0',
  land: '#B9D98C',
  mountain: '#9A6B45',
  coast: '#1F3A4D',
  penStroke: '#4F8A3A',
  guide: '#FFFFFF',
  guideShadow: '#00000099',
};
