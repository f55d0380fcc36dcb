import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestDevice } from './render-app.tsx';

/** Matches a whole accessibility label, or its start up to a comma: "Tidepool" matches "Tidepool, 3 open". */
function createLabelPattern(name: string | RegExp) {
  return typeof name === 'string' ? new RegExp(`^${RegExp.escape(name)}(,|$)`) : name;
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name: createLabelPattern(name) });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name: createLabelPattern(name) });
}

/** `fireEvent` awaits the handler's promise, which stays pending for as long as an alert that it opened. */
async function pressElement(element: Awaited<ReturnType<typeof findButton>>) {
  await act(async () => element.props.onClick({ nativeEvent: {} }));
}

export async function pressButton(name: string | RegExp) {
  await pressElement(await findButton(name));
}

export async function openTab(title: string) {
  await fireEvent.press(await screen.findByLabelText(`${title} tab`));
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseOption(name: string | RegExp) {
  await pressElement(await screen.findByRole('radio', { name: createLabelPattern(name) }));
}

/** Opens a picker field or a filter, and chooses an option in its sheet. */
export async function pickOption(fieldLabel: string, optionName: string | RegExp) {
  await pressButton(fieldLabel);
  await chooseOption(optionName);
}

export async function pickDate(fieldLabel: string, date: string) {
  await pressButton(fieldLabel);
  await enterText('Date picker', date);
}

export async function chooseMenuItem(menuLabel: string, itemLabel: string) {
  await pressButton(menuLabel);
  await pressElement(await screen.findByRole('menuitem', { name: itemLabel }));
}

export async function setSwitch(label: string, value: boolean) {
  await fireEvent(await screen.findByRole('switch', { name: label }), 'valueChange', value);
}

export async function runRowAction(rowName: string | RegExp, actionName: string) {
  const row = await findButton(rowName);
  await act(async () => void row.props.onAccessibilityAction({ nativeEvent: { actionName } }));
}

/** Changes the connectivity of `device`, which also makes it sync. */
export async function setOnline({ server, services }: TestDevice, isOnline: boolean) {
  server.setReachable(isOnline);
  await act(async () => services.isOnline$.next(isOnline));
}

export async function openIssue(title: string) {
  await openTab('Issues');
  await pressButton(title);
}
