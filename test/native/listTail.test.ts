import {act, renderHook} from '@testing-library/react-native';
import {useListTail} from '@screens/shared/EntryList/useListTail';

function renderTail(items: number[]) {
  return renderHook((list: number[]) => useListTail(list, 2), {
    initialProps: items,
  });
}

test('starts with the last items', () => {
  expect(renderTail([1, 2, 3, 4, 5]).result.current.tail).toEqual([4, 5]);
});

test('extends to the first item in one step', () => {
  const {result} = renderTail([1, 2, 3, 4, 5]);

  act(() => result.current.extendTail());

  expect(result.current.tail).toEqual([1, 2, 3, 4, 5]);
});

test('keeps its first item when another is appended', () => {
  const {result, rerender} = renderTail([1, 2, 3]);

  rerender([1, 2, 3, 4]);

  expect(result.current.tail).toEqual([2, 3, 4]);
});

test('moves back when the list shrinks', () => {
  const {result, rerender} = renderTail([1, 2, 3, 4, 5]);

  rerender([1, 2, 3]);

  expect(result.current.tail).toEqual([2, 3]);
});
