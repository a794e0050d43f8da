/** Counts characters as the server does; `length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Joins the non-empty `parts` of a detail line, such as "City · Concrete · 2.1 km". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Prevents a line break inside "48 h" or "10:00 PM". */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (\S{1,2})(?= |$)/g, '$1\u00a0$2');
}
