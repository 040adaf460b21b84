type OptionalText = string | null | undefined | false;

/** Joins the non-empty `parts` of a subtitle: `SEPA · INV-2041`. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .trim()
    .toLowerCase();
}

/** Whether `text` contains `query`, ignoring case and diacritics. */
export function matchesSearch(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
