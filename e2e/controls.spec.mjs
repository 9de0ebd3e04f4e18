import { pressRow, signIn } from './support/app.mjs';
import { getHeading, openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { doubleTap, getTapPoint, swipeDown } from './support/touch.mjs';
import { translate } from './support/translate.mjs';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test.beforeEach(async ({ page, createPolicyholder }) => {
  await signIn(page, await createPolicyholder());
});

for (const [reducedMotion, intervalMs] of [
  ['reduce', 150],
  ['no-preference', 300],
]) {
  test.describe(`a double tap ${intervalMs} ms apart with reducedMotion=${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test('leaves the sheet that it opens unanswered', async ({ page }) => {
      await openTab(page, 'Profile');
      const point = await getTapPoint(getButton(page, 'Delete local data'));

      await doubleTap(page, point, intervalMs);

      await page.getByRole('checkbox').tap({ trial: true });
      await expect(page.getByRole('checkbox')).not.toBeChecked();
      await expect(getButton(page, 'Delete everything')).toBeDisabled();
    });

    test('does not press the tab below a closing sheet', async ({ page }) => {
      await openTab(page, 'Profile');
      await pressButton(page, 'profile.deleteData.label');

      await doubleTap(page, await getTapPoint(getButton(page, 'Cancel')), intervalMs);

      await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
    });

    test('advances one screen', async ({ page }) => {
      await pressRow(page, 'visits.title');
      await page.getByRole('radio', { name: 'Now' }).waitFor();
      const point = await getTapPoint(getButton(page, 'Continue'));

      await doubleTap(page, point, intervalMs);

      await getButton(page, translate('visits.symptoms.submit')).tap({ trial: true });
      await expect(page.getByRole('alert')).toHaveCount(0);
    });

    test('goes back one screen', async ({ page }) => {
      await pressRow(page, 'visits.title');
      await pressButton(page, 'common.continue');

      await doubleTap(page, await getTapPoint(getButton(page, 'Back')), intervalMs);

      await expect(page.getByRole('radio', { name: 'Now' })).toBeVisible();
    });

    test('advances one step of a screen', async ({ page }) => {
      await openTab(page, 'Profile');
      await pressRow(page, 'sync.title');
      await pressButton(page, 'sync.introduction.createKey');
      const point = await getTapPoint(getButton(page, 'I’ve written it down'));

      await doubleTap(page, point, intervalMs);

      await page.getByRole('textbox').first().tap({ trial: true });
      await expect(page.getByRole('alert')).toHaveCount(0);
    });
  });
}

test('a control that stays takes each of two fast taps', async ({ page }) => {
  await openTab(page, 'Profile');
  await pressButton(page, 'profile.deleteData.label');
  const checkbox = page.getByRole('checkbox');

  await doubleTap(page, await getTapPoint(checkbox), 150);

  await expect(checkbox).not.toBeChecked();
});

test.describe('an open sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Profile');
    await pressButton(page, 'profile.signOut.label');
  });

  test('closes on a swipe down from its title', async ({ page }) => {
    await swipeDown(page, page.getByRole('dialog').getByRole('heading'), 140);

    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  });

  test('returns to its position after a short swipe', async ({ page }) => {
    const heading = page.getByRole('dialog').getByRole('heading');
    const expectedPoint = await getTapPoint(heading);

    await swipeDown(page, heading, 50);

    await expect.poll(() => getTapPoint(heading)).toEqual(expectedPoint);
  });

  test('slides down before it unmounts', async ({ page }) => {
    const { y: openTop } = await getTapPoint(page.getByRole('dialog').getByRole('heading'));
    const lastTop = page.getByRole('dialog').evaluate(async (dialog) => {
      let top;
      while (dialog.isConnected) {
        top = dialog.getBoundingClientRect().top;
        await new Promise(requestAnimationFrame);
      }
      return top;
    });

    await pressButton(page, 'common.cancel');

    expect(await lastTop).toBeGreaterThan(openTop);
  });
});

test('a scrolled tab shows its title', async ({ page }) => {
  await openTab(page, 'Profile');

  await getButton(page, 'Delete local data').scrollIntoViewIfNeeded();

  await expect(getHeading(page, 'Profile')).not.toBeInViewport();
  await expect(page.locator('[aria-hidden="true"]').getByText('Profile')).toBeInViewport();
});
