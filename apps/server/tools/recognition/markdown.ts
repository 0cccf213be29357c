export function table(header: string[], rows: (string | number)[][]): string {
  const cells = [header, ...rows].map((row) => row.map(String));
  const widths = header.map((_, column) =>
    Math.max(3, ...cells.map((row) => row[column]?.length ?? 0))
  );
  const [top = [], ...body] = cells;
  return [top, widths.map((width) => '-'.repeat(width)), ...body]
    .map(
      (row) =>
        `| ${row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join(' | ')} |`
    )
    .join('\n');
}

export function share<Item>(
  items: Item[],
  counts: (item: Item) => boolean
): string {
  const count = items.filter(counts).length;
  return items.length === 0
    ? 'no photos'
    : `${((100 * count) / items.length).toFixed(1)}% (${count} of ${items.length})`;
}
