/** The alpha bits of an opaque RGBA texel, read as a little-endian 32-bit word. */
export const OPAQUE_ALPHA = 0xff << 24;
