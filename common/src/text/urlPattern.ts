/** Chinese and Japanese have no spaces, so their punctuation also ends a URL. */
export const URL_PATTERN = /https?:\/\/[^\s，。]+/g;
