import { expect, test } from '../support/playwright';

test('changed settings survive a restart', async ({ page, phone }) => {
  await phone.launch('/settings');
  await page.getByRole('switch', { name: 'Copy photos to gallery' }).click();
  await page.getByRole('button', { name: 'Default observer' }).click();
  await page.getByRole('textbox').pressSequentially('Field team');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Српски' }).click();
  await expect(page.getByRole('tab', { name: 'Подешавања' })).toBeVisible();

  await phone.relaunch('/settings');

  await expect(page.getByRole('button', { name: 'Подразумевани посматрач' })).toContainText(
    'Field team',
  );
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a sheet closes when it is dragged down', async ({ page, phone }) => {
  await phone.launch('/settings');
  await page.getByRole('button', { name: 'Appearance' }).click();

  await page.getByRole('heading', { name: 'Appearance' }).hover();
  await page.mouse.down();
  await page.mouse.move(120, 800, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet closes on a tap outside it', async ({ page, phone }) => {
  await phone.launch('/settings');
  await page.getByRole('button', { name: 'Appearance' }).click();
  await expect(page.getByRole('dialog')).toBeInViewport();

  await page.mouse.click(200, 100);

  await expect(page.getByRole('dialog')).toBeHidden();
});
