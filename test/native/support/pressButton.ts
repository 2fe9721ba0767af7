import {act, fireEvent, screen} from '@testing-library/react-native';

/** Resolves after the promises that the press settles at once. */
export function pressButton(name: string | RegExp) {
  const button = screen.getByRole('button', {name});
  return act(async () => fireEvent.press(button));
}
