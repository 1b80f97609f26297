/** Joins `addition` to `text`, with a space unless `text` is empty or ends in whitespace. */
export function appendText(text: string, addition: string): string {
  return /\S/.test(text.slice(-1)) ? `${text} ${addition}` : text + addition;
}
