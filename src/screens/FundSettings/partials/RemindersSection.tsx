import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {ListRow} from '@components/molecules/ListRow';
import {RowError} from '@components/molecules/RowError';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {useReminders} from '../useReminders';

export function RemindersSection(): ReactElement {
  const {t} = useTranslation();
  const {options, setEnabled, isBlocked, openSystemSettings, errorMessage} =
    useReminders();
  return (
    <>
      <SectionHeading title={t('reminders.title')} />
      <Card padded={false}>
        {options.map(({offsetDays, description, isEnabled}) => (
          <SwitchRow
            key={offsetDays}
            label={
              offsetDays === 0
                ? t('reminders.onTheDay')
                : t('reminders.daysBefore', {count: offsetDays})
            }
            description={description}
            value={isEnabled}
            onChange={value => setEnabled(offsetDays, value)}
          />
        ))}
        {isBlocked && (
          <ListRow
            icon="bellSlash"
            tone="moneyOut"
            title={t('reminders.notificationsOff')}
            chevron
            onPress={openSystemSettings}
          />
        )}
        <RowError message={errorMessage} />
      </Card>
    </>
  );
}
