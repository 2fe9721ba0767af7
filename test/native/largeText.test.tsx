import {Dimensions, StyleSheet} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {Money} from '@components/atoms/Money';
import {Donut} from '@components/molecules/Donut';
import {ListRow} from '@components/molecules/ListRow';
import {SearchField} from '@components/molecules/SearchField';
import {EntryRow} from '@components/organisms/EntryRow';
import {textContext} from '../app/ui/entryTextContext';
import {spending} from '../ledger/trail/replicas';
import {renderWithUi} from './support/renderWithUi';

function changeWindow({width = 400, fontScale}) {
  act(() =>
    Dimensions.set({window: {width, height: 800, scale: 2, fontScale}}),
  );
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => changeWindow({width: 320, fontScale: 1}));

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

    changeWindow({width, fontScale});

    expect(screen.getByLabelText('Progress')).toHaveStyle({width: expected});
  },
);

test.each([
  {fontScale: 1, expected: 28},
  {fontScale: 2, expected: 20},
  {fontScale: 3, expected: 13},
])(
  'font scale $fontScale fits a headline amount on one line at size $expected',
  async ({fontScale, expected}) => {
    await renderWithUi(
      <Money variant="heading" amountMinor={12_500_00} currency="EUR" />,
    );

    changeWindow({width: 320, fontScale});

    const {style} = screen.getByText('€12,500.00').props;
    expect(StyleSheet.flatten(style).fontSize).toBeCloseTo(expected, 0);
  },
);

test('a search field shows its label as text that can wrap', async () => {
  await renderWithUi(
    <SearchField
      label="Search or add a name"
      value=""
      onChangeText={jest.fn()}
    />,
  );

  changeWindow({fontScale: 2});

  expect(
    screen.getByText('Search or add a name', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('a truncated row title gets twice the lines', async () => {
  await renderWithUi(<ListRow title="Bake sale" titleLineCount={3} />);

  changeWindow({fontScale: 2});

  expect(screen.getByText('Bake sale')).toHaveProp('numberOfLines', 6);
});

test('an entry title has no line limit', async () => {
  await renderWithUi(
    <EntryRow
      entry={{...spending, seq: 1, createdAt: 0, committedAt: 0}}
      textContext={textContext}
      signedAmountMinor={-320_00}
      balanceMinor={0}
      linkStatus="valid"
    />,
  );

  changeWindow({width: 320, fontScale: 2});

  expect(screen.getByText('Hardware shop')).not.toHaveProp(
    'numberOfLines',
    expect.any(Number),
  );
});
