// A document is a list of sections, and a part or a preview is a slice of that list.
//
// A section is `{ items, listImages(item), render(items, context) }`. It can be cut between any
// two items, and each piece renders with the section's heading. A section with `startsPage` is
// never on the first page.

/** Returns a section that is never cut. */
export function createBlockSection(render, imageRequests = []) {
  return {
    items: [null],
    listImages: () => imageRequests,
    render: (items, context) => render(context),
  };
}

export function listImageRequests(sections) {
  return sections.flatMap((section) => section.items.flatMap(section.listImages));
}

/** Cuts `sections` into parts whose items measure at most `maxSize` together. */
export function splitSections(sections, maxSize, measureItem) {
  const parts = [[]];
  let partSize = 0;
  for (const section of sections) {
    let piece = null;
    for (const item of section.items) {
      const itemSize = measureItem(item, section);
      if (partSize > 0 && partSize + itemSize > maxSize) {
        parts.push([]);
        partSize = 0;
        piece = null;
      }
      if (piece === null) {
        piece = { ...section, items: [] };
        parts.at(-1).push(piece);
      }
      piece.items.push(item);
      partSize += itemSize;
    }
  }
  return parts;
}
