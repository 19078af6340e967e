/** `maxLength` counts UTF-16 code units. A surrogate pair that the cut would split is dropped whole. */
export function truncateName(name: string, maxLength: number): string {
  return name
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd();
}
