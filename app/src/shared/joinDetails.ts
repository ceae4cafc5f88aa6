/** Joins the non-empty `details` into one line, such as "PDF · 1.2 MB". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
