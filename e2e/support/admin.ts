import type { Page } from '@playwright/test';

export const ADMIN_VIEWPORT = { width: 1360, height: 900 };

/** Opens `path` of the admin tool as a new editor, and returns helpers for that page. */
export async function openAdmin(page: Page, server, path: string, email?: string) {
  const { token } = await server.call('createUser', { isEditor: true, email });
  await page.addInitScript(value => localStorage.setItem('dexday.editorToken', value), token);
  await page.goto(`${server.url}/admin/#${path}`);

  const click = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fill = (label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);

  return {
    click,
    fill,

    async pickSpecies(label: string, name: string, scope = page) {
      await scope.getByRole('combobox', { name: label, exact: true }).fill(name);
      await page.getByRole('option', { name }).first().click();
    },

    async choose(label: string, option: string) {
      await page.getByRole('combobox', { name: label }).click();
      await page.getByRole('option', { name: option }).first().click();
    },

    /** Saves the form with the button `name`, and waits for the list to show. */
    async save(name: string) {
      await click(name);
      await page.getByRole('searchbox').waitFor();
    },

    importFile: (content: string) =>
      page.locator('input[type=file]').setInputFiles({
        name: 'week.json',
        mimeType: 'application/json',
        buffer: Buffer.from(content),
      }),
  };
}

export async function getPublished(server, path: string) {
  return (await fetch(server.url + path)).json();
}
