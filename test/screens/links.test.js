import { screen } from '@testing-library/react-native';

import { TEST_API_URL } from '../support/createTestServices';
import { launchConsole, pressControls } from '../support/editorConsole';
import { launchApp, pressControl, typeText } from '../support/launchApp';

test.each([
  ['levels/55', 'Mid Zone Lobby'],
  ['destinations/deck', 'Sky Deck'],
  ['restaurants/jade', 'Jade Terrace'],
  ['routes/route-low', 'To lift bank A'],
])('the guest link to %s opens its screen', async (guidePath, expectedText) => {
  const app = await launchApp();

  await app.openLink(`${TEST_API_URL}/guide/${guidePath}`);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a second level link replaces the first', async () => {
  const app = await launchApp({ path: 'guide/levels/55' });

  await app.openLink('ascent://guide/levels/80');

  expect(screen.getByText('High Zone Lobby')).toBeVisible();
});

test.each(['guide/levels/999', 'guide/levels/abc', 'guide/unknown', 'guide/routes/%E0%A4%A'])(
  'the malformed link %s opens Home with a message',
  async (path) => {
    await launchApp({ path });

    expect(screen.getByRole('heading', { name: 'Harbour Crest' })).toBeVisible();
    expect(screen.getByText('That link could not be opened.')).toBeVisible();
  },
);

test('a malformed link that arrives on another screen returns to Home', async () => {
  const app = await launchApp({ path: 'dining' });

  await app.openLink('ascent://guide/unknown');

  expect(screen.getByRole('heading', { name: 'Harbour Crest' })).toBeVisible();
});

test('a level is shared as a QR code and a link', async () => {
  const { services } = await launchApp({ path: 'guide/levels/55' });
  await pressControl('Share with a guest');
  expect(screen.getByRole('img', { name: 'QR code for Level 55' })).toBeVisible();

  await pressControl('Send link');

  expect(services.links.shareText).toHaveBeenCalledWith(
    `How to get to Level 55: ${TEST_API_URL}/guide/levels/55`,
  );
});

test('a link opened offline before the first fetch does not claim that the route is gone', async () => {
  await launchApp({ path: 'guide/routes/route-low', isOnline: false });

  expect(screen.getByText('Information coming soon')).toBeVisible();
});

test('an open sheet does not hide the screen that a link opens', async () => {
  const app = await launchApp({ path: 'guide/levels/55' });
  await pressControl('Share with a guest');

  await app.openLink('ascent://shuttle');

  expect(screen.queryByText('Send link', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('an open sheet returns with its screen', async () => {
  const app = await launchApp({ path: 'guide/levels/55' });
  await pressControl('Share with a guest');
  await app.openLink('ascent://shuttle');

  await pressControl('Go back');

  expect(screen.getByText('Send link')).toBeVisible();
});

test.each([
  ['ascent://shuttle', 'Go back'],
  ['ascent://guide/unknown', 'Keep editing'],
])('a changed editor form survives the link %s', async (link, returnButtonName) => {
  const app = await launchConsole();
  await pressControls(/^Lobby zones/, /^Mid Zone Lobby/);
  await typeText('Lift bank', 'M2');

  await app.openLink(link);
  await pressControls(returnButtonName);

  expect(screen.getByLabelText('Lift bank')).toHaveDisplayValue('M2');
});
