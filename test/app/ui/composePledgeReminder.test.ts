import {composePledgeReminder} from '@screens/Person/composePledgeReminder';
import {createFormatters} from '@utils/formatters';
import {createI18n} from '@utils/i18n';

function composeMessage(today: string) {
  return composePledgeReminder(
    {
      name: 'Ben',
      totals: {pledged: 200_00, collected: 150_00, outstanding: 50_00},
      fund: {name: 'Roof repair', currency: 'EUR', deadline: '2027-02-06'},
      today,
    },
    createI18n('en').t,
    createFormatters({language: 'en', deviceLocale: 'en-US'}),
  );
}

test('states the pledge, the outstanding amount and the deadline', () => {
  expect(composeMessage('2027-02-06')).toMatch(
    /^Hi Ben, .*pledging €200\.00 .* €50\.00 is still open.* by Feb 6, 2027\./,
  );
});

test('omits a deadline that has passed', () => {
  expect(composeMessage('2027-02-07')).not.toContain('Feb 6');
});
