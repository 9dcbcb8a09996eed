import BottomSheet from '@gorhom/bottom-sheet';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

const ANIMATION_DURATION_MS = 800;
const SHEET_CONTAINER_LAYOUT = { x: 0, y: 0, width: 390, height: 800 };
const SHEET_PART_LAYOUT = { ...SHEET_CONTAINER_LAYOUT, height: 100 };

const measuredSheets = new WeakSet();
const backListeners = new Set();

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Fires the layout events without which a sheet neither opens nor closes. */
function measureSheet(sheet) {
  const [container, ...parts] = sheet.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  container.props.onLayout({ nativeEvent: { layout: SHEET_CONTAINER_LAYOUT } });
  for (const { props } of parts) {
    props.onLayout({ nativeEvent: { layout: SHEET_PART_LAYOUT } });
    props.onContentSizeChange?.(SHEET_PART_LAYOUT.width, SHEET_PART_LAYOUT.height);
  }
  measuredSheets.add(sheet);
}

/** Waits for pending storage operations, sheet layout and animations. */
export async function waitForIdle() {
  await advanceTime(0);
  const sheets = screen.UNSAFE_queryAllByType(BottomSheet.type);
  act(() => sheets.filter((sheet) => !measuredSheets.has(sheet)).forEach(measureSheet));
  await advanceTime(ANIMATION_DURATION_MS);
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Returns the labels of the buttons that match `name`, in screen order. */
export function listButtonLabels(name) {
  return screen
    .queryAllByRole('button', { name })
    .map(({ props }) => props.accessibilityLabel.replace(/\s/g, ' '));
}

async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

export const pressButton = (name) => pressByRole('button', name);
export const selectRadio = (name) => pressByRole('radio', name);
export const toggleSwitch = (name) => pressByRole('switch', name);
export const openTab = (name) => pressByRole('tab', new RegExp(`^${name}`));

export function getField(label) {
  return screen.getByLabelText(label);
}

export async function fillField(label, text) {
  fireEvent.changeText(getField(label), text);
  await waitForIdle();
}

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}`));
  fireEvent.changeText(getField('Selected date'), date);
  await pressButton('Done');
}

export async function selectOption(label, optionLabel) {
  const hasDialog = Platform.OS === 'ios';
  if (hasDialog) {
    await pressButton(new RegExp(`^${label}`));
  }
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  const option = picker.props.children.find(({ props }) => props.label === optionLabel);
  fireEvent(picker, 'valueChange', option.props.value);
  await (hasDialog ? pressButton('Done') : waitForIdle());
}

/** Replaces `BackHandler.addEventListener`, which has no event source in a test. */
export function addBackListener(eventName, listener) {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
}

export async function pressSystemBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await waitForIdle();
}

export async function changeAppState(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}
