import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { RecordStore } from '@tracker/client';

import { createTestDevice, type TestDevice, writeOnDevice } from './render-app.tsx';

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
  await fireEvent.press(await screen.findByLabelText(createLabelPattern(`${title} tab`)));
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

/** Resolves once the switch shows `value`. Testing Library's role queries do not know Android's switch. */
export async function setSwitch(label: string, value: boolean) {
  const element = await screen.findByLabelText(label);
  await fireEvent(element, 'valueChange', value);
  await waitFor(() => expect(element.props.on ?? element.props.value).toBe(value));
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

/** Starts on the Projects list. */
export async function openVersion(projectName: string, label: string) {
  await pressButton(projectName);
  await pressButton(label);
}

export async function toggleCheckbox(name: string) {
  await pressElement(await screen.findByRole('checkbox', { name: createLabelPattern(name) }));
}

export async function pressLink(name: string) {
  await fireEvent.press(await screen.findByRole('link', { name }));
}

/** Presses Save, and waits until the editor has closed. */
export async function saveForm() {
  await pressButton('Save');
  await waitUntilAbsent('Save');
}

export async function waitUntilAbsent(buttonName: string | RegExp) {
  // A boolean, because formatting a failed assertion on an element takes longer than the wait.
  await waitFor(() => expect(queryButton(buttonName) === null).toBe(true));
}

/** FlashList recycles cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element: Awaited<ReturnType<typeof findButton>> | null): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

/** Returns the visible texts that match `pattern`, from top to bottom. */
export async function findTexts(pattern: RegExp) {
  const elements = await screen.findAllByText(pattern);
  return elements
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map((element) => element.props.children);
}

/** Writes on a second device of the same account, then makes `device` sync. */
export async function writeRemotely(device: TestDevice, writeRecords: (store: RecordStore) => Promise<unknown>) {
  await act(() => writeOnDevice(createTestDevice(device.server), writeRecords));
  await setOnline(device, true);
}
