import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {ListRow} from '@components/molecules/ListRow';
import {useFund} from '@hooks/useFund';

export function RecordSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fund, isArchived, canManage} = useFund();
  const rows = [
    {
      route: 'Invite',
      textKey: 'invite',
      icon: 'userPlus',
      isShown: !isArchived,
    },
    {
      route: 'IntegrityReport',
      textKey: 'integrity',
      icon: 'shieldHalved',
      isShown: true,
    },
    {route: 'Export', textKey: 'export', icon: 'fileExport', isShown: true},
    {
      route: 'Import',
      textKey: 'import',
      icon: 'fileImport',
      isShown: canManage,
    },
  ] as const;
  return (
    <>
      <SectionHeading title={t('settings.record.heading')} />
      <Card padded={false}>
        {rows
          .filter(({isShown}) => isShown)
          .map(({route, textKey, icon}) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`settings.record.${textKey}`)}
              subtitle={t(`settings.record.${textKey}Hint`)}
              chevron
              onPress={() => navigation.navigate(route, {fundId: fund.id})}
            />
          ))}
      </Card>
    </>
  );
}
