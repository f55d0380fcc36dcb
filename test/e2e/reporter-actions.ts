import type { PhonePage } from '../support/phone-page.ts';

/** Creates a reporter from within Issue Edit, and waits until the form has selected it. */
export async function addReporter(phone: PhonePage, name: string, email: string) {
  await phone.pressButton('New reporter');
  await phone.enterText('Name', name);
  await phone.enterText('E-mail address', email);
  await phone.pressButton('Save');
  await phone.getControl('button', `Reporter, ${name}`).waitFor();
}
