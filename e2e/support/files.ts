import { type Page } from '@playwright/test';
import { button } from './training';

/** Presses "Choose files", and picks these by name. */
export async function chooseFiles(page: Page, files: Record<string, string | Uint8Array>) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  const picked = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await chooser).setFiles(picked);
}
