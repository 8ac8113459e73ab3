import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function clickDialogButton(page: Page, name: string | RegExp) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return getField(page, name).fill(text);
}

export function clickRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function fillFields(page: Page, textsByName: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByName)) await fillField(page, name, text);
}
