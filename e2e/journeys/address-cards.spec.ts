import {expect, test} from '../support/fixtures';
import {openUnlockedPreview} from '../support/open-preview';

test('a swipe that starts on a tile selects the next address and presses nothing', async ({
  page,
}) => {
  await openUnlockedPreview(page, 'demo');
  await page.getByRole('button', {name: 'Receive', exact: true}).hover();
  const tile = await page
    .getByRole('button', {name: 'Receive', exact: true})
    .boundingBox();

  await page.mouse.down();
  await page.mouse.move(0, tile!.y + tile!.height / 2, {steps: 10});
  await page.mouse.up();

  await expect(page.getByText('11,000.00', {exact: true})).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Receive'})).toBeHidden();
});
