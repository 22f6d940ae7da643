import { CONTENT_TYPES } from '../../src/config/contentSchemas';
import { expect, test } from './support/consoleFixtures';
import { createPdfFile, createPhotoFile } from './support/uploadFixtures';

test.use({ content: 'empty' });

async function typePosition(driver, label, lat, lng) {
  await driver.getInput(`${label}, Latitude`).fill(lat);
  await driver.getInput(`${label}, Longitude`).fill(lng);
}

async function uploadPhoto(driver, label) {
  await driver.chooseFile(`${label}: Choose a photo`, await createPhotoFile());
  await expect(driver.getControl(`${label}: Replace the photo`)).toBeEnabled();
}

/** Fills the form of each type, in an order in which every reference already exists. */
const FORM_FILLERS = {
  async building(driver) {
    await driver.fillText('name', { en: 'Pearl Tower', zh: '明珠大廈' });
    await driver.fillText('address', { en: '8 Pearl Road' });
    await typePosition(driver, 'Position', '22.30339', '114.16017');
    await typePosition(driver, 'Entrance on foot', '22.3035', '114.16003');
    await driver.press('Choose on the map: Entrance by car');
    await driver.press('Use this position');
    await uploadPhoto(driver, 'Day picture');
  },
  async routes(driver) {
    await driver.fillText('title', { en: 'To the east lifts' });
    await driver.fillText('startLabel', { en: 'Main doors' });
    await driver.fillLanguages('Step 1', { en: 'Follow the brass line' });
    await uploadPhoto(driver, 'Step 1, Photo');
  },
  async 'lobby-zones'(driver) {
    await driver.fillText('name', { en: 'East Lobby' });
    await driver.fillField('levelFrom', '10');
    await driver.fillField('levelTo', '60');
    await driver.fillField('liftBank', 'E');
    await driver.chooseOption('routeId', 'To the east lifts');
  },
  async destinations(driver) {
    await driver.fillText('name', { en: 'Cloud Deck' });
    await driver.chooseOption('kind', 'Observation deck');
    await driver.fillField('level', '100');
  },
  async 'shuttle-lines'(driver) {
    await driver.fillText('name', { en: 'Pier Shuttle' });
    await driver.fillText('fromStop', { en: 'Tower' });
    await driver.fillText('toStop', { en: 'Pier' });
    await driver.press('Sunday/holiday', 'tab');
    await driver.press('Type times');
    await driver.getInput('Times').fill('9.45');
    await driver.press('Add 1 departure');
  },
  async holidays(driver) {
    await driver.fillText('name', { en: 'Founders’ Day' });
    await driver.chooseDate('date', '2027-01-11');
  },
  async 'transport-points'(driver) {
    await driver.fillText('name', { en: 'Pearl Station' });
    await driver.chooseOption('mode', 'Rail');
    await driver.fillField('walkMinutes', '3');
    await driver.press('Choose on the map');
    await driver.getInput('Search for a place').fill('Jordan Station');
    await driver.press('Jordan Station');
    await driver.press('Use this position');
    await driver.press('Add a line');
    await driver.fillLanguages('Line 1', { en: 'Pearl Line' });
  },
  async restaurants(driver) {
    await driver.fillText('name', { en: 'Nimbus' });
    await driver.fillText('cuisine', { en: 'French' });
    await driver.fillText('hours', { en: '18:00–23:00' });
    await driver.fillField('phone', '+852 5550 0105');
  },
  periodicals: (driver) => driver.fillText('title', { en: 'Pearl Monthly' }),
  async issues(driver) {
    await driver.fillText('title', { en: 'The Opening Issue' });
    await driver.chooseOption('periodicalId', 'Pearl Monthly');
    await driver.chooseDate('issueDate', '2027-01-01');
    await driver.chooseFile('Choose a PDF', await createPdfFile());
    await expect(driver.getControl('Replace the PDF')).toBeEnabled();
  },
  async 'building-facts'(driver) {
    await driver.fillText('use', { en: 'Studios' });
    await driver.fillField('levelFrom', '10');
    await driver.fillField('levelTo', '99');
    await driver.press('Teal', 'radio');
  },
  async notices(driver) {
    await driver.fillText('title', { en: 'We are open' });
    await driver.fillText('body', { en: 'Welcome to the tower.' });
  },
};

/** The buttons that lead from Home to each public screen, and the entered text that it must show. */
const PUBLIC_SCREENS = [
  { buttons: [], texts: ['Pearl Tower', 'We are open'] },
  { buttons: [/^Route/], texts: ['East Lobby', 'Cloud Deck'] },
  { buttons: [/^Route/, 'East Lobby'], texts: ['Follow the brass line'] },
  { buttons: [/^Shuttle/], texts: ['Pier Shuttle', 'Founders’ Day', '09:45'] },
  { buttons: [/^Transport/], texts: ['Pearl Station', 'Pearl Line'] },
  { buttons: [/^Dining/], texts: ['Nimbus'] },
  { buttons: [/^Publications/], texts: ['Pearl Monthly'] },
  { buttons: [/^Publications/, 'Pearl Monthly'], texts: ['The Opening Issue'] },
  { buttons: [/^Building Facts/], texts: ['Studios'] },
];

test('one record of each type, entered through the console, appears in the public app', async ({
  driver,
  page,
}) => {
  test.slow();
  expect(Object.keys(FORM_FILLERS).sort()).toEqual([...CONTENT_TYPES].sort());
  await expect(driver.getControl('Set up the guide')).toBeVisible();

  for (const [contentType, fillForm] of Object.entries(FORM_FILLERS)) {
    await test.step(`enter ${contentType}`, async () => {
      await driver.openNewForm(contentType);
      await fillForm(driver);
      await driver.saveAndPublish();
      await driver.waitForFormToClose();
      await driver.goBack();
    });
  }
  await expect(driver.getControl('need attention')).toBeVisible();
  await driver.goBack();
  await page.getByRole('tab', { name: 'Home' }).click();

  for (const { buttons, texts } of PUBLIC_SCREENS) {
    for (const button of buttons) {
      await driver.press(button);
    }
    for (const text of texts) {
      await expect(driver.getText(text)).toBeVisible();
    }
    for (let depth = buttons.length; depth > 0; depth -= 1) {
      await driver.goBack();
    }
  }
});
