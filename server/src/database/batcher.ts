/**
 * Keeps one piece of work in flight. Items that arrive meanwhile form the next batch, and each
 * caller gets the result of the batch that carried its item.
 */
export function batcher<Item, Result>(work: (items: Item[]) => Promise<Result>, maxItems = 500) {
  const waiting: { item: Item; answer: (result: Promise<Result>) => void }[] = [];
  let running = false;

  async function drain() {
    running = true;
    while (waiting.length) {
      const batch = waiting.splice(0, maxItems);
      const result = work(batch.map(entry => entry.item));
      for (const entry of batch) entry.answer(result);
      await result.catch(() => {});
    }
    running = false;
  }

  return (item: Item) =>
    new Promise<Result>(answer => {
      waiting.push({ item, answer });
      if (!running) void drain();
    });
}
