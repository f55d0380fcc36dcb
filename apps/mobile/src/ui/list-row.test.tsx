import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from './list-row.tsx';

function getSwitchValue(): boolean {
  const { on, value } = screen.getByLabelText('Journal').props;
  return on ?? value;
}

/** Returns the function that ends the save. */
async function enableSwitch() {
  const save = Promise.withResolvers<boolean>();
  await render(<SwitchRow title="Journal" value={false} onChange={() => save.promise} />);
  await fireEvent(screen.getByLabelText('Journal'), 'change', { nativeEvent: { value: true } });
  return save.resolve;
}

test('a switch shows its new value during the save', async () => {
  await enableSwitch();

  expect(getSwitchValue()).toBe(true);
});

test('a switch shows its saved value after a failed save', async () => {
  const endSave = await enableSwitch();

  await act(async () => endSave(false));

  expect(getSwitchValue()).toBe(false);
});
