import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressControl } from '../support/launchApp';

test.each(['Route', 'Shuttle', 'Transport', 'Dining', 'Publications', 'Building Facts'])(
  'the %s tile opens its screen',
  async (title) => {
    await launchApp();

    await pressControl(title);

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  },
);

test.each([
  ['05:59', 'day'],
  ['18:59', 'night'],
])('auto mode switches while the app is open: a minute after %s it is %s', async (time, expectedTheme) => {
  await launchApp({ now: `2027-01-11T${time}:00` });
  const queryHero = () => screen.queryByTestId(`hero-${expectedTheme}`, { includeHiddenElements: true });
  expect(queryHero()).toBeNull();

  await advanceTime(60_000);

  expect(queryHero()).toBeOnTheScreen();
});

test('Home shows the app name until a building is published', async () => {
  await launchApp({ content: { building: [] } });

  expect(screen.getByRole('heading', { name: 'Ascent' })).toBeVisible();
});

test.each([
  [0, false],
  [120, true],
])('with Home scrolled by %i, the status bar has a backdrop: %s', async (y, expected) => {
  await launchApp();

  fireEvent.scroll(screen.getByRole('heading', { name: 'Harbour Crest' }), {
    nativeEvent: { contentOffset: { y } },
  });

  expect(screen.queryByTestId('status-bar-backdrop') !== null).toBe(expected);
});
