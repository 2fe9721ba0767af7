import {ScrollView, TextInput} from 'react-native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {FormScrollView} from '@components/molecules/FormScrollView';
import {ReducedMotionContext} from '@context/ReducedMotionContext';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** The event bubbles from the input to the nearest handler. */
function emitEvent(eventName, event = {}) {
  fireEvent(screen.getByLabelText('Memo'), eventName, event);
}

function resizeViewport(height) {
  emitEvent('layout', {nativeEvent: {layout: {height}}});
}

function focusInput({top, height}) {
  const measureLayout = (_ancestor, onSuccess) =>
    onSuccess(0, top, 300, height);
  emitEvent('focus', {target: {measureLayout}});
}

function Form({hasReducedMotion = false}) {
  return (
    <ReducedMotionContext value={hasReducedMotion}>
      <FormScrollView>
        <TextInput aria-label="Memo" />
      </FormScrollView>
    </ReducedMotionContext>
  );
}

beforeEach(() => {
  scrollTo.mockClear();
  render(<Form />);
  resizeViewport(600);
});

test('an input that the keyboard covers is scrolled into view with its message', () => {
  focusInput({top: 500, height: 64});

  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{y: 300, animated: true}]]);
});

test('an input taller than the viewport is scrolled to its first line', () => {
  focusInput({top: 200, height: 176});

  resizeViewport(150);

  expect(scrollTo.mock.calls).toEqual([[{y: 200, animated: true}]]);
});

test('with reduced motion the scroll is not animated', () => {
  screen.rerender(<Form hasReducedMotion />);
  focusInput({top: 500, height: 64});

  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{y: 300, animated: false}]]);
});

test('an input that stays visible is not scrolled', () => {
  emitEvent('scroll', {nativeEvent: {contentOffset: {y: 400}}});
  focusInput({top: 500, height: 64});

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('an input that lost focus is not scrolled', () => {
  focusInput({top: 500, height: 64});
  emitEvent('blur');

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('closing the keyboard does not scroll', () => {
  focusInput({top: 900, height: 64});

  resizeViewport(800);

  expect(scrollTo).not.toHaveBeenCalled();
});
