import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {Banner} from '@components/molecules/Banner';
import {LoadingState} from '@components/molecules/LoadingState';
import {SearchField} from '@components/molecules/SearchField';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {SPACING} from '@constants/theme';
import {useFocusedFundSelector} from '@hooks/useFocusedFundSelector';
import {useFund} from '@hooks/useFund';
import {useIsLoadingEntries} from '@hooks/useIsLoadingEntries';
import {selectFundTotalsPair} from '@store/funds/rosterSelectors';
import {FundScreen} from '@screens/shared/FundScreen';
import {PledgeTotalsCard} from '@screens/shared/PledgeTotalsCard';
import {PeopleList} from './partials/PeopleList';
import {UnattributedRow} from './partials/UnattributedRow';
import {useMembers} from './useMembers';

export function Members(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fund, isArchived} = useFund();
  const isLoading = useIsLoadingEntries();
  const fundTotals = useFocusedFundSelector(selectFundTotalsPair);
  const {rows, isOnlyPerson, query, setQuery, isSearching, order, setOrder} =
    useMembers();
  const openInvite = (): void =>
    navigation.navigate('Invite', {fundId: fund.id});

  const header = (
    <View style={styles.header}>
      <SearchField
        label={t('members.search')}
        value={query}
        onChangeText={setQuery}
      />
      {!isSearching && (
        <>
          <PledgeTotalsCard {...fundTotals} />
          <SegmentedControl
            label={t('members.order.label')}
            options={[
              {value: 'name', label: t('members.order.name')},
              {value: 'outstanding', label: t('members.order.outstanding')},
            ]}
            value={order}
            onChange={setOrder}
          />
        </>
      )}
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      <UnattributedRow />
      {isOnlyPerson && !isArchived && (
        <Banner
          variant="info"
          icon="userPlus"
          message={t('members.aloneMessage')}
          onPress={openInvite}
        />
      )}
    </View>
  );

  return (
    <FundScreen
      leading="menu"
      title={t('members.title')}
      subtitle={t('members.subtitle')}
      trailing={
        !isArchived && (
          <IconButton
            icon="userPlus"
            label={t('settings.record.invite')}
            onPress={openInvite}
          />
        )
      }
      scrollable={false}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <PeopleList
          rows={rows}
          order={order}
          header={header}
          footer={isSearching ? null : footer}
        />
      )}
    </FundScreen>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
  footer: {gap: SPACING.md, paddingTop: SPACING.md},
});
