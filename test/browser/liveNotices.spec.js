import { expect, test } from './support/fixtures';

test('a notice published on one server shows in an app connected to another', async ({
  page,
  app,
  replica,
}) => {
  const line = await replica.editor.findByName('shuttle-lines', 'Central Express');
  const notice = await replica.editor.create('notices', {
    title: { en: 'Typhoon signal No. 8' },
    body: { en: 'Please stay indoors.' },
    severity: 'critical',
    suspendedLineIds: [line.id],
  });
  const socketPromise = page.waitForEvent('websocket');
  await app.open({ path: '/shuttle' });
  const framePromise = (await socketPromise).waitForEvent('framereceived');
  await expect(page.getByRole('button', { name: '08:30, next departure' })).toBeVisible();

  await replica.editor.publish('notices', notice.id);

  expect(JSON.parse((await framePromise).payload)).toEqual({ changedTypes: ['notices'] });
  await expect(page.getByText('Typhoon signal No. 8').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: '08:30, next departure' })).toBeHidden();
});
