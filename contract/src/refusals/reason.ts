/** A refusal's HTTP status and its sentence. `{{name}}` is filled from the refusal's details. */
export function reason(status: number, en: string, ja: string) {
  return { status, en, ja };
}
