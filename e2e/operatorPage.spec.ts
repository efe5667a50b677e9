import { newReport, postMessage } from '../cli/standIn/__tests__/asPhone';
import { expect, test } from './support/test';

const cardOf = (page, { ref }) => page.getByTestId('operator-incident').filter({ hasText: ref });

test('the operator’s page keeps itself current, and keeps every note that is being typed', async ({
  page,
  standIn,
}) => {
  const [closing, truck, other] = [
    await standIn.addIncident(),
    await newReport(standIn, { type: 'BREAKDOWN' }),
    await standIn.addIncident(),
  ];
  await page.goto(standIn.operatorUrl);
  await cardOf(page, closing).getByLabel('Note').fill('Half a thought');
  await cardOf(page, other).getByLabel('Status').selectOption({ label: 'Team dispatched' });
  await cardOf(page, truck).getByLabel('Note').pressSequentially('Which side');

  await standIn.setStatus(closing.id, 'RESOLVED');
  const fire = await standIn.addIncident({ type: 'FIRE' });
  await postMessage(standIn, truck.id, { text: 'Someone is hurt' });
  await expect(page.getByTestId('operator-incident')).toContainText(
    [truck, fire, other, closing].map(({ ref }) => ref),
  );
  await expect(cardOf(page, truck)).toContainText(/New message[^]*Someone is hurt/);

  await page.keyboard.type(' are you on?');
  await cardOf(page, truck).getByRole('button', { name: 'Update' }).dblclick({ delay: 100 });
  await expect(cardOf(page, truck).getByLabel('Note')).toHaveValue('');
  await expect(cardOf(page, other).getByLabel('Status')).toHaveValue('TEAM_DISPATCHED');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await standIn.incidents()).find(({ id }) => id === truck.id).actions).toMatchObject([
    { status: 'SUBMITTED', note: 'Which side are you on?' },
  ]);

  await cardOf(page, closing).getByRole('button', { name: 'Update' }).click();
  await expect(page.getByRole('alert')).toContainText('a closed report cannot be changed');

  await standIn.stop();
  await cardOf(page, other).getByRole('button', { name: 'Update' }).click();
  await expect(cardOf(page, other).getByRole('alert')).toContainText('The stand-in is not answering');
  await expect(page.getByRole('status')).toContainText('This page is out of date');
  await expect(cardOf(page, closing).getByLabel('Note')).toHaveValue('Half a thought');
});

test('the operator posts a notice, and ends it', async ({ page, standIn }) => {
  const served = async () => (await page.request.get(`${standIn.apiUrl}/notices`)).json();
  await page.goto(standIn.operatorUrl);
  await page.getByText('Notices: none in force').click();
  await page.getByLabel('Title', { exact: true }).fill('Dense fog');
  await page.getByRole('button', { name: 'Post notice' }).click();
  await expect(page.getByRole('alert')).toContainText('Say how many hours');

  await page.getByLabel('Hours it lasts').fill('2');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('operator-notice')).toContainText(/Dense fog[^]*The whole road/);
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('');
  expect(await served()).toMatchObject([{ title: 'Dense fog' }]);

  await page.getByRole('button', { name: 'End notice' }).click();
  await expect(page.getByText('Notices: none in force')).toBeVisible();
  expect(await served()).toEqual([]);
});
