import { expect } from '@playwright/test';

/** Thursday. */
const CURRENT_TIME = '2026-10-08T12:00:00+02:00';

/** A string must equal the control's whole label. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export async function tapControl(page, name, role = 'button') {
  await getControl(page, name, role).click();
}

/** Taps the buttons in order. */
export async function tapButtons(page, ...names) {
  for (const name of names) await tapControl(page, name);
}

export async function openTab(page, name) {
  await tapControl(page, name, 'tab');
}

export async function fillField(page, name, text) {
  await getControl(page, name, 'textbox').fill(text);
}

export function getWorkoutRows(page, role = 'button') {
  return page.getByRole(role, { name: /^[\w ]+, (Today|Mon|Tue|Wed|Thu|Fri|Sat|Sun)\b/ });
}

/** A virtualized list recycles its rows, so their order on screen is not their document order. */
export function getLabelsFromTop(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.getAttribute('aria-label')),
  );
}

/** Loading a second fixture in one test keeps the diary, and replaces the health store's content. */
export async function loadFixture(page, fixture) {
  const json = { currentTime: CURRENT_TIME, workouts: [], ...fixture };
  await page.context().route('**/fixture.json', (route) => route.fulfill({ json }));
  await page.goto('/?fixture=fixture.json');
}

/** Loads a fixture and skips onboarding. */
export async function openFixture(page, fixture) {
  await loadFixture(page, { settings: {}, ...fixture });
  await getControl(page, 'Timeline', 'heading').waitFor({ timeout: 60_000 });
}

export async function openWorkout(page, workout, settings = {}) {
  await openFixture(page, { workouts: [workout], settings });
  await getWorkoutRows(page).click();
  await getControl(page, 'Heart rate', 'heading').waitFor();
  await expect(page.getByText('Not imported yet')).toBeHidden();
}

export async function writeNote(page, note) {
  await tapControl(page, 'Add note');
  await fillField(page, 'Your note', note);
  await tapControl(page, 'Save');
}

export async function completeOnboarding(page) {
  await getControl(page, 'Allow health access').click({ timeout: 100_000 });
  await tapButtons(page, 'Continue', 'Open my diary');
}

export async function openScenario(page, name) {
  await page.goto(`/?scenario=${name}`);
  await completeOnboarding(page);
}

export async function startRefresh(page) {
  await tapButtons(page, 'Add', /^Refresh/);
}

/** Runs an import from the Timeline and waits for its end. */
export async function refreshTimeline(page) {
  const toast = page.getByText('Your timeline is up to date.');
  await expect(toast).toBeHidden();
  await startRefresh(page);
  await expect(toast).toBeVisible({ timeout: 300_000 });
}

/** Presses one of the dev entry point's controls, which a narrow window hides. */
export async function runDevAction(page, label) {
  await page.locator('#actions').getByText(label).dispatchEvent('click');
}

export async function pickFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControl(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

export async function downloadFrom(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapControl(page, buttonName),
  ]);
  return download;
}

/** Creates a tag in the open tag editor. */
export async function createTag(page, name) {
  await tapControl(page, 'New tag');
  await fillField(page, 'Name', name);
  await tapControl(page, 'Create tag');
  await expect(getControl(page, 'Create tag')).toBeHidden();
}

/** Creates a venue from the Venues tab, and leaves its settings open. */
export async function createVenue(page, name, { lat, lon }) {
  await openTab(page, 'Venues');
  await tapControl(page, 'New venue');
  await fillField(page, 'Name', name);
  await fillField(page, 'Latitude', String(lat));
  await fillField(page, 'Longitude', String(lon));
  await tapControl(page, 'Save');
  await expect(getControl(page, 'Edit venue')).toBeVisible();
}
