const MAX_PAGE_COUNT = 1000;

/** Pages through a `HealthStore` as the importer does. */
export async function readAllPages(store, initialAnchor = null) {
  const pages = [await store.listWorkouts(initialAnchor)];
  while (pages.at(-1).hasMore) {
    if (pages.length > MAX_PAGE_COUNT) throw new Error(`Paging exceeded ${MAX_PAGE_COUNT} pages`);
    pages.push(await store.listWorkouts(pages.at(-1).anchor));
  }
  const workouts = pages.flatMap((page) => page.workouts);
  return {
    pages,
    workouts,
    ids: workouts.map((workout) => workout.healthUuid),
    deletedIds: pages.flatMap((page) => page.deletedIds),
    anchor: pages.at(-1).anchor,
  };
}
