/** Character class contents: punctuation that can end a sentence. */
export const TERMINATORS = '.!?…؟۔।॥。！？';

/** Character class contents: quotes and brackets that can follow a terminator. */
export const CLOSERS = `"'”’“»›)\\]}」』）`;

/** Character class contents: list bullets. Word's bullets are private-use code points. */
export const BULLETS = '•◦▪●○■□►·‣➢➤❖✓\uF076\uF0A7\uF0B7\uF0D8\uF0FC';

/** Text recognition writes this in place of a number that it cannot read. */
export const UNREAD_NUMBER_PATTERN = /\[\?\]/g;

// Followed by a name or an example, so never at the end of a sentence.
const LEADING_ABBREVIATIONS = new Set(
  `dr dra mr mrs ms mx prof st mt sr sra srta mme mlle hr fr rev hon gen gov sen rep lt col sgt capt
  maj det eng engr messrs vs cf approx incl excl bzw ca vgl ggf ул им डॉ`.split(/\s+/),
);

// Abbreviations only if a number follows: "No. 5", but "No. Thank you."
const NUMBER_ABBREVIATIONS = new Set(
  `no nos nr num pp vol fig art sec ch tel ext apt rm ref max min rs jan feb mar apr jun jul aug sep
  sept oct nov dec`.split(/\s+/),
);

// Abbreviations that end a sentence unless lowercase, a bracket or a time zone follows.
const TRAILING_ABBREVIATIONS = new Set(
  'etc inc ltd co corp jr ave rd dept a.m p.m min oz lb ft'.split(' '),
);

const MAX_CONTEXT_LENGTH = 24;
const LAST_WORD = /[\p{L}\p{M}\p{N}.'’°/@-]*$/u;
// J, J.K, U.S, e.g, Ph.D, د and أ.د, each without its last full stop.
const INITIALS = /^(?:\p{L}{1,2}\.)*[\p{Lu}\p{Ll}\p{Script=Arabic}]$/u;
const UNIT_AFTER_NUMBER = /\p{Nd} (?:[gmlhs]|[مص]|هـ?|\p{Script=Arabic}\.\p{Script=Arabic})$/u;
const GERMAN_ORDINAL = /\b(?:am|im|vom|zum|der|den|dem) \d{1,2}$/i;

/**
 * Tells whether a full stop between `textBefore` and `textAfter` belongs to an abbreviation or an
 * initial inside a sentence. `textAfter` starts at the next visible character.
 */
export function isAbbreviationStop(textBefore: string, textAfter: string): boolean {
  const context = textBefore.slice(-MAX_CONTEXT_LENGTH);
  const word = LAST_WORD.exec(context)?.[0] ?? '';
  const lowercaseWord = word.toLowerCase();
  if (LEADING_ABBREVIATIONS.has(lowercaseWord) || GERMAN_ORDINAL.test(context)) return true;
  if (NUMBER_ABBREVIATIONS.has(lowercaseWord) && /^[\p{Nd}+]/u.test(textAfter)) return true;
  if (TRAILING_ABBREVIATIONS.has(lowercaseWord))
    return /^(?:[\p{Ll}(]|[A-Z]{1,3}T\b|UTC)/u.test(textAfter);
  return INITIALS.test(word) && word !== 'I' && !UNIT_AFTER_NUMBER.test(context);
}
