/** Larger images are downscaled to this many pixels on their longer side before recognition. */
export const MAX_IMAGE_SIDE = 1600;

/** Replaces a number that is present in the image but was not read reliably. */
export const UNREAD_NUMBER = '[?]';
