import {describeDeadline} from '@utils/describeDeadline';
import {createI18n} from '@utils/i18n';

const {t} = createI18n('en');

test.each([
  ['2027-01-20', '12 days left'],
  ['2027-01-09', '1 day left'],
  ['2027-01-08', 'Ends today'],
  ['2027-01-07', 'Deadline passed'],
])('describes %s on 2027-01-08 as "%s"', (deadline, expected) => {
  expect(describeDeadline(deadline, '2027-01-08', t)).toBe(expected);
});
