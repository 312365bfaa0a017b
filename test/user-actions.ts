import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, type Role } from 'react-native';

type Name = string | RegExp;

// An action can start a chain of dependent steps: write, navigate, refetch, render, read a section.
const SETTLE_ROUND_COUNT = 6;
const SETTLE_ROUND_MS = 25;

/** Runs `action`, then advances the fake timers until the queries and renders it caused are complete. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    action();
  });
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) await advanceTime(SETTLE_ROUND_MS);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getControl(name: Name, role: Role = 'button') {
  const [control] = queryControls(name, role);
  if (control) return control;
  const labels = listControlLabels(/./, role);
  throw new Error(`no ${role} has label ${name}; labels: ${JSON.stringify(labels)}`);
}

/** Returns the accessible controls in tree order, which differs from display order in a recycled list. */
function queryControls(name: Name, role: Role = 'button') {
  return screen
    .queryAllByLabelText(name)
    .filter(({ props }) => (props.role ?? props.accessibilityRole) === role);
}

export function listControlLabels(name: Name, role: Role = 'button') {
  return queryControls(name, role).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function getField(label: string) {
  const [input] = screen.getAllByLabelText(label).filter(({ type }) => String(type) === 'TextInput');
  if (!input) throw new Error(`no text input has label ${label}`);
  return input;
}

/** Returns the cell that contains a figure's label and value. */
export function getMetric(label: string) {
  return within(getControl(label, 'group'));
}

export function pressControl(name: Name, role: Role = 'button') {
  const control = getControl(name, role);
  return runAction(() => fireEvent.press(control));
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressControl(name);
}

export function getTab(name: string) {
  return getControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export function openTab(name: string) {
  return runAction(() => fireEvent.press(getTab(name)));
}

export function chooseOption(name: Name) {
  return pressControl(name, 'radio');
}

export function toggleSwitch(name: Name) {
  const control = getControl(name, 'switch');
  return runAction(() => fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on)));
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const input = getField(label);
    await runAction(() => fireEvent.changeText(input, text));
  }
}

export async function submitForm(textByLabel: Record<string, string> = {}, submitLabel = 'Save') {
  await fillFields(textByLabel);
  await pressControl(submitLabel);
}

/** Returns the first heading of the focused screen, or of the open sheet or dialog. */
export function getScreenTitle() {
  return screen.getAllByRole('heading')[0].props.children;
}
