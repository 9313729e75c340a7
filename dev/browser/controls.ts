// Fills the elements that dev/public/index.html puts around the app.
import { SCENARIOS } from '../scenarios/scenarios';

export function showStatus(text: string): void {
  document.getElementById('status')?.replaceChildren(...(text ? [text] : []));
}

export function showScenarioLinks(): void {
  const links = Object.keys(SCENARIOS).map((name) =>
    Object.assign(document.createElement('a'), { href: `?scenario=${name}`, textContent: name }),
  );
  document.getElementById('scenarios')?.replaceChildren(...links);
}

export function showActionButtons(actions: Record<string, () => void>): void {
  const buttons = Object.entries(actions).map(([textContent, onclick]) =>
    Object.assign(document.createElement('button'), { textContent, onclick }),
  );
  document.getElementById('actions')?.replaceChildren(...buttons);
}
