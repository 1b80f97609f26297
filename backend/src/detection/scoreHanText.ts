import { TextDecoder } from 'node:util';
import type { LanguageScore } from './scoreLanguages';

const MISSING_CHARACTER_PENALTY = 4;
const LAST_TRAIL_BYTE = 0xfe;
const SPACE_BYTE = 0x20;

/** Returns the characters of a double-byte `encoding` within the given byte ranges. */
function decodeRepertoire(
  encoding: string,
  [firstLeadByte, lastLeadByte]: [number, number],
  firstTrailByte: number,
): Set<string> {
  const bytes: number[] = [];
  for (let leadByte = firstLeadByte; leadByte <= lastLeadByte; leadByte++) {
    for (let trailByte = firstTrailByte; trailByte <= LAST_TRAIL_BYTE; trailByte++) {
      // The space ends an invalid sequence, so that it does not shift the next one.
      bytes.push(leadByte, trailByte, SPACE_BYTE);
    }
  }
  return new Set(new TextDecoder(encoding).decode(Uint8Array.from(bytes)));
}

// Each national encoding lists the characters that its writing system commonly uses.
const HAN_LANGUAGES = [
  { code: 'zh-Hans', prior: 2.5, repertoire: decodeRepertoire('gb2312', [0xb0, 0xf7], 0xa1) },
  { code: 'zh-Hant', prior: 1, repertoire: decodeRepertoire('big5', [0xa4, 0xc6], 0x40) },
  { code: 'ja', prior: -0.5, repertoire: decodeRepertoire('shift_jis', [0x88, 0x98], 0x40) },
];

/** Scores text without kana. eld does not tell Simplified from Traditional Chinese. */
export function scoreHanText(text: string): LanguageScore[] {
  const characters = [...new Set(text)];
  return HAN_LANGUAGES.map(({ code, prior, repertoire }) => {
    const missingCount = characters.filter((character) => !repertoire.has(character)).length;
    return { code, score: prior - missingCount * MISSING_CHARACTER_PENALTY };
  });
}
