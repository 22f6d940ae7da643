import { expect, test } from './support/consoleFixtures';
import { createTextFile } from './support/uploadFixtures';

test('pasted cells replace the days that they hold, in one change', async ({ driver, editor }) => {
  const findLine = () => editor.findByName('shuttle-lines', 'Central Express');
  const listDay = ({ departures }, dayType) =>
    departures.filter((departure) => departure.dayType === dayType).map(({ time }) => time);
  const before = await findLine();
  await driver.openRecord('shuttle-lines', 'Central Express');

  await driver.press('Paste cells');
  await driver.getInput('Cells').fill('平日\t星期六\n08:00\t09:00\n23:45\t\n00:30\t');
  await driver.pressAction('editor.imports.preview');
  await driver.press('Use these times');
  await driver.press('Save changes');
  await driver.waitForFormToClose();

  const after = await findLine();
  expect(after.version).toBe(before.version + 1);
  expect(listDay(after, 'weekday')).toEqual(['08:00', '23:45', '24:30']);
  expect(listDay(after, 'saturday')).toEqual(['09:00']);
  expect(listDay(after, 'sunday_holiday')).toEqual(listDay(before, 'sunday_holiday'));
});

test('a timetable file with a wrong time names its row', async ({ driver }) => {
  await driver.openRecord('shuttle-lines', 'Central Express');

  await driver.press('Import a file');
  await driver.chooseFile('Choose a file', createTextFile('times.csv', ['Weekday', '08:00', '08:75']));

  await expect(driver.getText('Row 3: “08:75” is not a time from 00:00 to 27:59.')).toBeVisible();
});

test('an English and then a Chinese holiday file fill both names, and a repeat adds nothing', async ({
  driver,
  editor,
}) => {
  async function importFile(lines, expectedResult) {
    await driver.press('Import holidays');
    await driver.chooseFile('Choose a file', createTextFile('holidays.csv', lines));
    await driver.press('Import 1 holiday');
    await expect(driver.getText(expectedResult)).toBeVisible();
  }
  const englishLines = ['Date,Name', '4/5/2040,Harbour Day'];
  await driver.openList('holidays');

  await importFile(englishLines, '1 added, 0 updated, 0 already there');
  await importFile(['日期,名稱', '4/5/2040,海港日'], '0 added, 1 updated, 0 already there');
  await importFile(englishLines, '0 added, 0 updated, 1 already there');

  expect(await editor.findByName('holidays', 'Harbour Day')).toMatchObject({
    date: '2040-05-04',
    name: { zh: '海港日' },
    published: true,
  });
});
