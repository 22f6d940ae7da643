import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp } from '../support/launchApp';
import { sampleContent } from '../support/sampleContent';

const MINUTE_MS = 60_000;

const listTextElements = () => screen.UNSAFE_root.findAll((element) => element.type === 'Text');

/** Resolves to the texts that React renders during `action`. Each render gives an element new props. */
async function listRenderedTexts(action) {
  await advanceTime();
  const earlierProps = new Set(listTextElements().map((element) => element.props));
  await action();
  return listTextElements()
    .filter((element) => !earlierProps.has(element.props))
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''));
}

// Home stays mounted under every screen, so its countdown is always one of them.
test.each([
  ['Home', '', 1],
  ['Shuttle', 'shuttle', 2],
  ['Dining', 'dining', 1],
  ['Transport', 'transport', 1],
])('a clock tick on %s renders only the countdowns', async (_, path, countdownCount) => {
  await launchApp({ path });

  const texts = await listRenderedTexts(() => advanceTime(MINUTE_MS));

  expect(texts).toEqual(Array(countdownCount).fill('in 19 min'));
});

test.each([
  ['Home', ''],
  ['Shuttle', 'shuttle'],
  ['Routes', 'routes'],
  ['Search', 'search'],
  ['Dining', 'dining'],
])('a change to a type that %s does not show renders nothing', async (_, path) => {
  const app = await launchApp({ path });

  const texts = await listRenderedTexts(() => app.publishContent('building-facts', []));

  expect(texts).toEqual([]);
});

test('a new notice on Home renders that notice alone', async () => {
  const app = await launchApp();
  const notice = {
    id: 'notice',
    title: { en: 'Lift works' },
    body: { en: 'Use bank B' },
    severity: 'info',
    suspendedLineIds: [],
  };

  const texts = await listRenderedTexts(() => app.publishContent('notices', [notice]));

  expect(texts).toEqual(['Lift works', 'Use bank B']);
});

test('an unchanged refresh of a shown type renders nothing', async () => {
  const app = await launchApp({ path: 'dining' });

  const texts = await listRenderedTexts(() => app.publishContent('restaurants', sampleContent.restaurants));

  expect(texts).toEqual([]);
});
