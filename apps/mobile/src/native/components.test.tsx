import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { type Ref, useImperativeHandle } from 'react';
import { ActionSheetIOS, Alert, Platform, View } from 'react-native';

import { showAlert } from './alerts.ts';
import { DatePicker } from './date-picker.tsx';
import { MediaThumbnail } from './media-thumbnail.tsx';
import { ButtonMenu, RowMenu } from './menus.tsx';

const mockShowMenu = jest.fn();
const mockPlayer = {
  status: 'loading',
  addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  generateThumbnailsAsync: jest.fn(),
  release: jest.fn(),
};

/** Renders a native component as a host view that carries its props. */
function mockCreateView(testID: string, props: object) {
  return <View testID={testID} {...props} />;
}

function MockMenuView({ ref, ...props }: { ref?: Ref<object> }) {
  useImperativeHandle(ref, () => ({ show: mockShowMenu }));
  return mockCreateView('menu', props);
}

jest.mock('@expo/ui/community/menu', () => ({ MenuView: MockMenuView }));
jest.mock('@expo/ui/community/datetime-picker', () => ({
  DateTimePicker: (props: object) => mockCreateView('date-picker', props),
}));
jest.mock('expo-image', () => ({ Image: (props: object) => mockCreateView('image', props) }));
jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));

afterEach(() => jest.clearAllMocks());

describe('showAlert', () => {
  function openAlert() {
    const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
    const result = showAlert({
      title: 'Delete?',
      actions: [{ label: 'Delete', value: 'delete', isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    const [, , buttons, options] = alertSpy.mock.lastCall ?? [];
    return { result, buttons, options };
  }

  test.each([
    ['destructive', 'delete'],
    ['cancel', null],
  ])('the %s button resolves with %s', async (style, expectedValue) => {
    const { result, buttons } = openAlert();

    buttons?.find((button) => button.style === style)?.onPress?.();

    expect(await result).toBe(expectedValue);
  });

  test('a dismissal resolves with null', async () => {
    const { result, options } = openAlert();

    options?.onDismiss?.();

    expect(await result).toBeNull();
  });
});

describe('menus', () => {
  const deleteItem = { label: 'Delete', isDestructive: true, onSelect: jest.fn() };
  const items = [{ label: 'Number', isChecked: true, onSelect: jest.fn() }, deleteItem];
  const onClose = jest.fn();

  async function pressMenuAction(title: string) {
    const menu = screen.getByTestId('menu');
    const { id } = menu.props.actions.find((action: { title: string }) => action.title === title);
    await fireEvent(menu, 'pressAction', { nativeEvent: { event: id } });
  }

  /** Opens a row's menu and chooses `label`, or dismisses the menu when that is null. */
  async function answerRowMenu(label: string | null) {
    if (Platform.OS === 'ios') {
      jest
        .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
        .mockImplementation(({ options }, selectIndex) => selectIndex(options.indexOf(label ?? 'Cancel')));
    }
    await render(<RowMenu title="Crash" items={items} onClose={onClose} />);
    if (Platform.OS === 'ios') return;

    expect(mockShowMenu).toHaveBeenCalledTimes(1);
    if (label) await pressMenuAction(label);
    await fireEvent(screen.getByTestId('menu'), 'closeMenu');
  }

  test("a button's menu shows the state of each item", async () => {
    await render(
      <ButtonMenu label="Actions" items={items}>
        {null}
      </ButtonMenu>,
    );

    expect(screen.getByTestId('menu').props.actions).toMatchObject([
      { state: 'on' },
      { attributes: { destructive: true } },
    ]);
  });

  test("a button's menu runs the chosen item", async () => {
    await render(
      <ButtonMenu label="Actions" items={items}>
        {null}
      </ButtonMenu>,
    );

    await pressMenuAction('Delete');

    expect(deleteItem.onSelect).toHaveBeenCalledTimes(1);
  });

  test("a row's menu runs the chosen item", async () => {
    await answerRowMenu('Delete');

    expect(deleteItem.onSelect).toHaveBeenCalledTimes(1);
  });

  test("dismissing a row's menu only closes it", async () => {
    await answerRowMenu(null);

    expect(onClose).toHaveBeenCalledTimes(1);
    for (const item of items) expect(item.onSelect).not.toHaveBeenCalled();
  });
});

describe('DatePicker', () => {
  const onSelect = jest.fn();

  beforeEach(() =>
    render(<DatePicker title="Date" initialDate="2027-01-07" onSelect={onSelect} onClose={jest.fn()} />),
  );

  test('the picker starts at local midnight of the date', () => {
    expect(screen.getByTestId('date-picker')).toHaveProp('value', new Date(2027, 0, 7));
  });

  test('a confirmed choice is the local calendar date', async () => {
    await fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2027, 0, 29, 23, 30));
    if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([['2027-01-29']]);
  });
});

describe('MediaThumbnail', () => {
  const onError = jest.fn();

  function renderThumbnail(mediaType: 'image' | 'video') {
    return render(<MediaThumbnail uri="file:///documents/a" mediaType={mediaType} size={44} onError={onError} />);
  }

  async function loadVideo(frames: object[]) {
    mockPlayer.generateThumbnailsAsync.mockResolvedValue(frames);
    await renderThumbnail('video');
    await act(async () => mockPlayer.addListener.mock.lastCall?.[1]({ status: 'readyToPlay' }));
  }

  test('an image is kept out of the disk cache', async () => {
    await renderThumbnail('image');

    expect(screen.getByTestId('image').props).toMatchObject({
      source: { uri: 'file:///documents/a' },
      cachePolicy: 'memory',
    });
  });

  test('no frame is requested before the video has loaded', async () => {
    await renderThumbnail('video');

    expect(mockPlayer.generateThumbnailsAsync).not.toHaveBeenCalled();
  });

  test("a video's frame is shown by its image reference", async () => {
    const frame = { nativeRefType: 'image' };

    await loadVideo([frame]);

    expect((await screen.findByTestId('image')).props.source).toBe(frame);
  });

  test('a video without a frame reports an error', async () => {
    await loadVideo([]);

    await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
  });

  test.each([{ frames: [{}] }, { frames: [] }])(
    'the player is released after $frames.length frames',
    async ({ frames }) => {
      await loadVideo(frames);

      expect(mockPlayer.release).toHaveBeenCalledTimes(1);
    },
  );
});
