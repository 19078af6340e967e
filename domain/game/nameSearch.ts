import fuzzysort from "fuzzysort";

/** Low enough for initials, such as "hmf". */
const MIN_SCORE = 0.25;
/** Beside a good match, names that merely contain the letters in order are noise. */
const MIN_RELATIVE_SCORE = 0.5;

/** Accepts plurals and the British spellings of the game's American names. */
function normalizeQuery(query: string): string {
  return query
    .trim()
    .toLowerCase()
    .replaceAll("alumini", "alumin")
    .replaceAll("sulph", "sulf")
    .replace(/(\w{3})ies\b/g, "$1")
    .replace(/(\w{3})s\b/g, "$1");
}

/** Fuzzy search over the property paths in `keys`, best match first. An empty query returns `records` unchanged. */
export function searchByName<T>(query: string, records: readonly T[], keys: readonly string[]): readonly T[] {
  const normalizedQuery = normalizeQuery(query);
  if (normalizedQuery === "") return records;
  const results = fuzzysort.go(normalizedQuery, records, { keys, threshold: MIN_SCORE, limit: records.length });
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  const containsQuery = ({ target }: { target: string }): boolean => target.toLowerCase().includes(normalizedQuery);
  return results.filter((result) => result.score >= minScore || result.some(containsQuery)).map(({ obj }) => obj);
}
