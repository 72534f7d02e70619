function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("ß", "ss");
}

function matchesTerms(meter, property, terms) {
  const compactNumber = meter.number?.replaceAll(" ", "") ?? "";
  const text = normalizeText(`${property.name} ${meter.name} ${compactNumber}`);
  return terms.every((term) => text.includes(term));
}

/**
 * Keeps the meters whose name, number or property name contains every word of
 * `query`, ignoring case and accents. `groups` is a list of `{ property, meters }`.
 */
export function filterPropertyGroups(groups, query) {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return groups;

  return groups
    .map(({ property, meters }) => ({
      property,
      meters: meters.filter((meter) => matchesTerms(meter, property, terms)),
    }))
    .filter(({ meters }) => meters.length > 0);
}
