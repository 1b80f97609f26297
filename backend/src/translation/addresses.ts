// Sentence punctuation and a closing bracket after a URL are not part of it; "(a)" inside it is.
const URL_CHARACTER = String.raw`[^\s<>"“”«»()،؛؟\u3000-\u303F\uFF00-\uFF65\p{Extended_Pictographic}]`;
const URL_TAIL = String.raw`(?:${URL_CHARACTER}|\(${URL_CHARACTER}{0,80}\))+(?<![.,;:!?'’*\]])`;
const HOST_LABELS = String.raw`(?:[a-z\d][\w-]{0,62}\.){1,6}`;
// Without a scheme, only these endings tell a host or file name from a missing space.
const KNOWN_SUFFIXES =
  'com|org|net|edu|gov|info|io|app|dev|ai|co|gl|ly|sa|ae|eg|jo|kw|qa|bh|uk|fr|pdf|docx?|xlsx?|jpe?g|png';

/** Matches a URL, email address, host name, file name or @handle. It has no capture group. */
export const ADDRESS_PATTERN = new RegExp(
  [
    String.raw`\b(?:(?:https?|ftp)://|www\.)${URL_TAIL}`,
    String.raw`(?<![\w.%+-])[\w.%+-]{1,64}@${HOST_LABELS}[a-z]{2,24}\b`,
    String.raw`(?<![\w.-])${HOST_LABELS}(?:[a-z]{2,6}/${URL_TAIL}|(?:${KNOWN_SUFFIXES})(?:\.[a-z]{2})?\b)`,
    String.raw`(?<!\w)@\w+(?:\.\w+)*`,
  ].join('|'),
  'giu',
);

const ADDRESS_SEPARATOR = new RegExp(`(${ADDRESS_PATTERN.source})`, 'iu');

/** Applies `transform` to the text around addresses, which must keep their exact characters. */
export function transformOutsideAddresses(
  text: string,
  transform: (prose: string) => string,
): string {
  return text
    .split(ADDRESS_SEPARATOR)
    .map((part, index) => (index % 2 === 0 ? transform(part) : part))
    .join('');
}
