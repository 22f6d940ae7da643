import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressBottomTab, pressControl } from '../support/launchApp';

/** Saves routes A and then B, so that B is listed first, and opens Saved. */
async function launchWithSavedRoutes() {
  const app = await launchApp({ path: 'guide/routes/route-low' });
  await pressControl('Save To lift bank A');
  await app.openLink('ascent://guide/routes/route-mid');
  await pressControl('Save To lift bank B');
  await pressControl('Go back');
  await pressBottomTab('Saved');
  return app;
}

const getListedTitles = () => screen.getAllByText(/^To lift bank/).map((title) => title.props.children);

test('undo puts a removed item back at its index', async () => {
  await launchWithSavedRoutes();
  await pressControl('Remove To lift bank A from Saved');
  expect(getListedTitles()).toEqual(['To lift bank B']);

  await pressControl('Undo');

  expect(getListedTitles()).toEqual(['To lift bank B', 'To lift bank A']);
});

test('a screen reader action reorders items', async () => {
  await launchWithSavedRoutes();

  fireEvent(screen.getByRole('button', { name: /^To lift bank A/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(getListedTitles()).toEqual(['To lift bank A', 'To lift bank B']);
});

test('an order set with the buttons survives a restart', async () => {
  const firstLaunch = await launchWithSavedRoutes();
  await pressControl('Reorder');
  await pressControl('Move To lift bank B down');
  await firstLaunch.close();

  await launchApp({ path: 'saved', storage: firstLaunch.storage });

  expect(getListedTitles()).toEqual(['To lift bank A', 'To lift bank B']);
});
