import type { Page } from '@playwright/test';

/** Drives the preview by role and label. A name matches a whole label, or its start up to a comma. */
export class PhonePage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  // Covered screens stay in the DOM, and the topmost one comes last.
  getControl(role: Parameters<Page['getByRole']>[0], name: string) {
    return this.page.getByRole(role, { name: new RegExp(`^${RegExp.escape(name)}(,|$)`) }).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  pressButton(name: string) {
    return this.getControl('button', name).click();
  }

  chooseOption(name: string) {
    return this.getControl('radio', name).click();
  }

  enterText(label: string, text: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  openTab(title: string) {
    return this.page.getByLabel(`${title} tab`).click();
  }

  goBack() {
    return this.page
      .getByLabel(/^Go back$|, back$/)
      .filter({ visible: true })
      .first()
      .click();
  }

  async signIn(email: string, codesByEmail: Map<string, string>) {
    await this.pressButton('Sign in');
    await this.enterText('E-mail address', email);
    await this.pressButton('Send code');
    await this.getControl('textbox', 'Code').waitFor();
    await this.enterText('Code', codesByEmail.get(email) ?? '');
    await this.pressButton('Continue');
    await this.getControl('button', 'New project').waitFor();
  }

  /** Creates a project with one version, and opens that version. */
  async planVersion(projectName: string, label: string) {
    await this.pressButton('New project');
    await this.enterText('Name', projectName);
    await this.pressButton('Save');

    await this.pressButton(projectName);
    await this.pressButton('Add version');
    await this.enterText('Label', label);
    await this.pressButton('Save');
    await this.pressButton(label);
  }

  /** Moves a reported issue through every stage, and returns to the Projects tab. */
  async fixIssue(title: string) {
    await this.openTab('Issues');
    await this.pressButton(title);
    for (const stage of ['Data gathering', 'Analysis', 'Coding', 'Testing']) await this.pressButton(`Move to ${stage}`);
    await this.pressButton('Close issue');
    await this.chooseOption('Fixed');
    await this.pressButton('Save');
    await this.openTab('Projects');
  }

  async waitUntilSynced() {
    await this.openTab('Settings');
    await this.getText('Up to date').waitFor();
  }
}
