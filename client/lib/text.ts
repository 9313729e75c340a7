// These letters have no Unicode decomposition, yet people type them without the stroke.
const STROKED_LETTERS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D' };

/** Makes texts that differ only in case, surrounding space or Unicode form equal. */
export function foldCase(text: string): string {
  // Ending in upper case equates "ß" with "ss", and both forms of the Greek sigma.
  return text.trim().toLowerCase().toUpperCase().normalize('NFKC');
}

/** Folds case and removes accents. */
export function foldForSearch(text: string): string {
  return foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ØŁĐ]/g, (letter) => STROKED_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export function splitSearchTerms(searchText: string): string[] {
  return foldForSearch(searchText).split(/\s+/).filter(Boolean);
}

/** Joins the parts that are present. */
export function joinParts(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
