import { truncateText } from '@mafhoom/common/text/truncateText';

/** Cuts the inserted text, not the text after the cursor, when an edit exceeds `maxLength`. */
export function limitEdit(previousText: string, editedText: string, maxLength: number): string {
  if (editedText.length <= maxLength) return editedText;
  const suffix = findTextAfterEdit(previousText, editedText);
  const head = editedText.slice(0, editedText.length - suffix.length);
  return truncateText(head, maxLength - suffix.length) + suffix;
}

function findTextAfterEdit(previousText: string, editedText: string): string {
  let editStart = 0;
  while (editStart < previousText.length && previousText[editStart] === editedText[editStart])
    editStart++;

  const lengthChange = editedText.length - previousText.length;
  let editEnd = previousText.length;
  while (
    editEnd > editStart &&
    previousText[editEnd - 1] === editedText[editEnd - 1 + lengthChange]
  )
    editEnd--;

  // Two different emoji can share their low surrogate.
  return previousText.slice(editEnd).replace(/^[\uDC00-\uDFFF]/, '');
}
