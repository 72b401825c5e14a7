import DateTimePicker from '@react-native-community/datetimepicker';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  NativeModules,
} from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import DateTimeInput from '../../../native/DateTimeInput';
import PdfView from '../../../native/PdfView';
import SignaturePad from '../../../native/SignaturePad';
import Button from '../../../src/components/common/Button';
import ConfirmationHost from '../../../src/components/common/ConfirmationHost';
import KeyboardFrame from '../../../src/components/common/KeyboardFrame';
import Sheet from '../../../src/components/common/Sheet';
import CheckboxField from '../../../src/components/fields/CheckboxField';
import NumberField from '../../../src/components/fields/NumberField';
import TextField from '../../../src/components/fields/TextField';
import { useConfirmation } from '../../../src/hooks/useConfirmation';
import { ServicesContext } from '../../../src/hooks/useServices';
import { createI18n } from '../../../src/i18n';
import { createStore } from '../../../src/store';
import { phone } from '../standIns/phone';
import { injectJavaScript } from '../standIns/webView';
import { describeOnPlatform } from '../support/describeOnPlatform';

configure({ asyncUtilTimeout: 20000 });

const onChange = jest.fn();

function renderWithProviders(element) {
  const services = { store: createStore({}), i18n: createI18n([]) };
  return render(
    <ServicesContext.Provider value={services}>
      <StoreProvider store={services.store}>
        <I18nextProvider i18n={services.i18n}>{element}</I18nextProvider>
      </StoreProvider>
    </ServicesContext.Provider>,
  );
}

describe('PdfView', () => {
  const onError = jest.fn();

  /** Resolves to the props of the native view. */
  async function renderPdf() {
    renderWithProviders(
      <PdfView
        bytes={Uint8Array.of(1, 2).buffer}
        page={2}
        onPageChange={onChange}
        onError={onError}
      />,
    );
    return waitFor(
      () => screen.UNSAFE_root.find(node => node.props.path).props,
    );
  }

  test('the native view opens a file of the bytes at the page', async () => {
    const { path, page } = await renderPdf();
    expect([...phone.files.get(path)]).toEqual([1, 2]);
    expect(page).toBe(2);
  });

  test('a page change reports the page and the page count', async () => {
    const nativeProps = await renderPdf();
    nativeProps.onChange({ nativeEvent: { message: 'pageChanged|3|7' } });
    expect(onChange).toHaveBeenCalledWith(3, 7);
  });

  test('a native error reaches onError', async () => {
    const nativeProps = await renderPdf();
    nativeProps.onChange({ nativeEvent: { message: 'error|Load failed' } });
    expect(onError).toHaveBeenCalledWith(new Error('Load failed'));
  });

  test('unmounting removes the unencrypted file', async () => {
    await renderPdf();
    screen.unmount();
    await waitFor(() => expect(phone.files.size).toBe(0));
  });
});

describe('SignaturePad', () => {
  const PNG_URL = 'data:image/png;base64,AAAA';
  const padRef = createRef();

  const postMessage = data =>
    screen.getByTestId('web-view').props.onMessage({ nativeEvent: { data } });

  beforeEach(() => {
    const repliesByScript = {
      'readSignature();true;': PNG_URL,
      'clearSignature();true;': 'CLEAR',
    };
    injectJavaScript.mockImplementation(script =>
      postMessage(repliesByScript[script]),
    );
    render(<SignaturePad ref={padRef} onChange={onChange} />);
  });

  test('the end of a stroke reports a PNG data URL', () => {
    postMessage('END');
    expect(onChange).toHaveBeenCalledWith(PNG_URL);
  });

  test('clear reports null', () => {
    padRef.current.clear();
    expect(onChange).toHaveBeenCalledWith(null);
  });
});

describe('DateTimeInput', () => {
  const PICKED_DATE = new Date(2027, 2, 9, 23, 45);
  const cases = [
    { mode: 'date', moduleName: 'RNCDatePicker', expected: '2027-03-09' },
    { mode: 'time', moduleName: 'RNCTimePicker', expected: '23:45' },
  ];

  function openPicker(mode) {
    renderWithProviders(
      <DateTimeInput mode={mode} value={null} onChange={onChange} />,
    );
    fireEvent.press(screen.getByRole('button'));
  }

  describeOnPlatform('android', () => {
    test.each(cases)(
      'the $mode dialog reports $expected',
      async ({ mode, moduleName, expected }) => {
        NativeModules[moduleName].open.mockResolvedValueOnce({
          action: `${mode}SetAction`,
          timestamp: PICKED_DATE.getTime(),
        });
        openPicker(mode);
        await waitFor(() => expect(onChange).toHaveBeenCalledWith(expected));
      },
    );
  });

  describeOnPlatform('ios', () => {
    test.each(cases)(
      'Done on the $mode wheel reports $expected',
      ({ mode, expected }) => {
        openPicker(mode);
        const { props } = screen.UNSAFE_getByType(DateTimePicker);
        act(() => props.onValueChange({}, PICKED_DATE));
        fireEvent.press(screen.getByRole('button', { name: 'Done' }));
        expect(onChange).toHaveBeenCalledWith(expected);
      },
    );
  });
});

describe('a confirmation', () => {
  const RemoveButton = () => {
    const askConfirmation = useConfirmation();
    const askToRemove = () => {
      askConfirmation({ title: 'Remove the rule?', confirmLabel: 'Yes' });
    };
    return <Button label="Remove" onPress={askToRemove} />;
  };

  async function askFrom(content) {
    renderWithProviders(<ConfirmationHost>{content}</ConfirmationHost>);
    await act(async () => fireEvent.press(screen.getByText('Remove')));
  }

  test('opens when no sheet is open', async () => {
    await askFrom(<RemoveButton />);
    expect(screen.getByText('Remove the rule?')).toBeOnTheScreen();
  });

  test("opens inside the open sheet, since iOS can't present sibling modals", async () => {
    await askFrom(
      <Sheet title="Rule">
        <RemoveButton />
      </Sheet>,
    );
    const modals = screen.UNSAFE_getAllByType(Modal);
    expect(modals).toHaveLength(2);
    expect(within(modals[0]).getByText('Rule')).toBeOnTheScreen();
    expect(within(modals[0]).getByText('Remove the rule?')).toBeOnTheScreen();
  });
});

test.each([
  ['1,200', 1200],
  ['0,125', NaN],
])('a number field reads "%s" as %d', (text, expected) => {
  render(<NumberField label="Units" onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Units'), text);
  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([TextField, CheckboxField])(
  'the screen reader says the error of a %p with its label',
  Field => {
    render(<Field label="Consent" error="This is required." />);
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
    ).toEqual([['Consent\nThis is required.', { queue: true }]]);
  },
);

describeOnPlatform('android', () => {
  const emitKeyboardEvent = (eventName, screenY) =>
    act(async () =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }),
    );

  beforeEach(async () => {
    render(<KeyboardFrame testID="frame" />);
    await act(() =>
      screen.getByTestId('frame').props.onLayout({
        persist: jest.fn(),
        nativeEvent: { layout: { y: 0, height: 800 } },
      }),
    );
    await emitKeyboardEvent('keyboardDidShow', 500);
  });

  test('content ends above the keyboard', () => {
    expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 300 });
  });

  test('a hidden keyboard leaves no gap', async () => {
    // Android sends the window's height without the system bars.
    await emitKeyboardEvent('keyboardDidHide', 728);
    expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 0 });
  });
});
