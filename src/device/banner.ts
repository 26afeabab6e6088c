export const BANNER_WIDTH = 1600;
/** From 0 to 100. */
export const BANNER_JPEG_QUALITY = 85;
