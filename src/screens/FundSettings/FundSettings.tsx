import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFund} from '@hooks/useFund';
import {ArchivedNotice} from '@screens/shared/ArchivedNotice';
import {FundScreen} from '@screens/shared/FundScreen';
import {RecordSection} from './partials/RecordSection';
import {RemindersSection} from './partials/RemindersSection';
import {RoleSection} from './partials/RoleSection';
import {TermsSection} from './partials/TermsSection';

export function FundSettings(): ReactElement {
  const {t} = useTranslation();
  const {isArchived} = useFund();
  return (
    <FundScreen
      leading="menu"
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}>
      <ArchivedNotice />
      <TermsSection />
      {!isArchived && <RemindersSection />}
      <RecordSection />
      {!isArchived && <RoleSection />}
    </FundScreen>
  );
}
