import { expect, TEST_ADMIN } from './fixtures';

const LONG_PRESS_MS = 700;

/** Operates the editor console in a page, by the names that a user sees. `t` translates them. */
export class ConsoleDriver {
  constructor(page, t) {
    Object.assign(this, { page, t });
  }

  /** `name` matches any part of the accessible name. The last match is the one in the topmost sheet. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name }).last();
  }

  getInput(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  press(name, role) {
    return this.getControl(name, role).click();
  }

  /** Presses the button whose whole name is the translation of `key`. */
  pressAction(key, values) {
    return this.page
      .getByRole('button', { name: this.t(key, values), exact: true })
      .last()
      .click();
  }

  goBack() {
    return this.pressAction('common.goBack');
  }

  /** Long-presses the version number. The page must be at Settings. */
  openSignIn() {
    return this.getControl(this.t('settings.version', { version: '' }).trim()).click({
      delay: LONG_PRESS_MS,
    });
  }

  async submitCredentials({ email, password }) {
    await this.getInput(this.t('editor.session.email')).fill(email);
    await this.getInput(this.t('editor.session.password')).fill(password);
    const response = this.page.waitForResponse((candidate) => candidate.request().method() === 'POST');
    await this.pressAction('editor.session.signIn');
    await response;
  }

  async signIn(credentials = TEST_ADMIN) {
    await this.openSignIn();
    await this.submitCredentials(credentials);
    await expect(this.getControl(this.t('editor.console.title'), 'heading')).toBeVisible();
  }

  async openList(contentType) {
    await this.press(new RegExp(`^${this.t(`editor.types.${contentType}.title`)} `));
  }

  async openNewForm(contentType) {
    await this.openList(contentType);
    await this.pressAction(`editor.types.${contentType}.new`);
  }

  async openRecord(contentType, name) {
    await this.openList(contentType);
    await this.page.getByRole('button', { name }).first().click();
    await expect(this.getControl(this.t('editor.fields.published'), 'switch')).toBeVisible();
  }

  fillField(field, text) {
    return this.getInput(this.t(`editor.fields.${field}`)).fill(text);
  }

  /** Fills the `{en, zh}` inputs whose heading is `label`. */
  async fillLanguages(label, text) {
    for (const [language, value] of Object.entries(text)) {
      await this.getInput(`${label}, ${this.t(`editor.languages.${language}`)}`).fill(value);
    }
  }

  fillText(field, text) {
    return this.fillLanguages(this.t(`editor.fields.${field}`), text);
  }

  openPicker(field) {
    return this.press(`${this.t(`editor.fields.${field}`)}: `);
  }

  async chooseOption(field, optionName) {
    await this.openPicker(field);
    await this.press(optionName, 'radio');
  }

  async chooseDate(field, date) {
    await this.openPicker(field);
    await this.fillField(field, date);
    await this.pressAction('common.done');
  }

  /** `file` is Playwright's `{name, mimeType, buffer}`. */
  async chooseFile(buttonName, file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await fileChooser).setFiles(file);
  }

  togglePublished() {
    return this.press(this.t('editor.fields.published'), 'switch');
  }

  async saveAndPublish() {
    await this.togglePublished();
    await this.pressAction('editor.form.saveAndPublish');
  }

  async waitForFormToClose() {
    await expect(this.getControl(this.t('editor.fields.published'), 'switch')).toBeHidden();
  }
}
