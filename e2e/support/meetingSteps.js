import { expect } from './fixtures.js';

/** Shows one part of the daily meeting. A wide window shows them all, and has no tabs for them. */
export async function openMeetingView(app, name) {
  await expect(app.getControl('button', 'Save meeting')).toBeVisible();
  if (await app.getControl('tab', name).isVisible()) await app.openTab(name);
}
