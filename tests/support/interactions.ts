import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, then presses it. */
export async function pressByRole(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  // A handler can return a promise that settles only after a dialog is answered.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}
