import type { Page } from '@playwright/test';

/** Presses the button `buttonName`, and picks a file with `content` in the chooser that it opens. */
export async function chooseImportFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Uint8Array,
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
