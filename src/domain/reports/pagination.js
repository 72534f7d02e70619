// A section starts on the next page rather than with fewer rows than this.
const MIN_LEADING_ROW_COUNT = 3;

function sumHeights(rows) {
  return rows.reduce((total, row) => total + row.height, 0);
}

/**
 * Distributes `sections`, each `{ headerHeight, rows: [{ height }] }`, over pages
 * of `pageHeight`. Returns the pages as arrays of sections that hold only their
 * page's rows. A section's header takes room on every page that it is on.
 */
export function paginateSections(sections, pageHeight) {
  const pages = [];
  let remainingHeight = 0;

  function addSectionPart(section, leadingRows) {
    if (section.headerHeight + sumHeights(leadingRows) > remainingHeight) {
      pages.push([]);
      remainingHeight = pageHeight;
    }
    const part = { ...section, rows: [] };
    pages.at(-1).push(part);
    remainingHeight -= section.headerHeight;
    return part;
  }

  for (const section of sections.filter(({ rows }) => rows.length > 0)) {
    let part = addSectionPart(
      section,
      section.rows.slice(0, MIN_LEADING_ROW_COUNT),
    );
    for (const row of section.rows) {
      if (row.height > remainingHeight && part.rows.length > 0)
        part = addSectionPart(section, [row]);
      part.rows.push(row);
      remainingHeight -= row.height;
    }
  }
  return pages;
}
