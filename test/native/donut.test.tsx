import {Dimensions} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {Donut} from '@components/molecules/Donut';
import {renderWithUi} from './support/renderWithUi';

beforeAll(() => jest.useFakeTimers());

test.each([
  {width: 400, fontScale: 1, expected: 144},
  {width: 800, fontScale: 1, expected: 160},
  {width: 400, fontScale: 0.85, expected: 144},
  {width: 400, fontScale: 1.25, expected: 180},
  {width: 400, fontScale: 3, expected: 216},
])(
  'a change to width $width and font scale $fontScale makes the donut $expected wide',
  async ({width, fontScale, expected}) => {
    await renderWithUi(<Donut label="Progress" slices={[]} />);

    act(() =>
      Dimensions.set({window: {width, height: 800, scale: 2, fontScale}}),
    );

    expect(screen.getByLabelText('Progress')).toHaveStyle({width: expected});
  },
);
