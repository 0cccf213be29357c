const REPORT_EVERY_MS = 15_000;

/** Yields the items, and says now and then how far the loop has come. */
export function* withProgress<Item>(
  title: string,
  items: Item[]
): Generator<Item> {
  let reportedAt = Date.now();
  for (const [done, item] of items.entries()) {
    if (Date.now() - reportedAt > REPORT_EVERY_MS) {
      console.error(`${title}: ${done} of ${items.length}`);
      reportedAt = Date.now();
    }
    yield item;
  }
}
