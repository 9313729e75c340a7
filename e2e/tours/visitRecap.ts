import { tapControl } from '../support/actions';

const PAGE_COUNT = 9;

/** Starts and ends in the Library. */
export async function visitRecap(page, inspectScreen, namePrefix) {
  await tapControl(page, /^Recap/);
  for (let pageNumber = 1; pageNumber <= PAGE_COUNT; pageNumber++) {
    await inspectScreen(`${namePrefix}-${pageNumber}`);
    await tapControl(page, pageNumber < PAGE_COUNT ? 'Next page' : 'Close');
  }
}
