import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from '@components/atoms/Text';
import {ListRow} from '@components/molecules/ListRow';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {SPACING} from '@constants/theme';
import {useOpenFund} from '@hooks/useOpenFund';
import type {Fund} from '@ledger/funds';

interface BlockingFundsSheetProps {
  visible: boolean;
  funds: readonly Fund[];
  onClose: () => void;
}

export function BlockingFundsSheet({
  visible,
  funds,
  onClose,
}: BlockingFundsSheetProps): ReactElement {
  const {t} = useTranslation();
  const openFund = useOpenFund();

  function openMembers(fundId: string): void {
    onClose();
    openFund(fundId, 'Members');
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('profile.deletion.blockedTitle')}
      onClose={onClose}>
      <ScrollView>
        <Text color="muted" style={styles.message}>
          {t('profile.deletion.blockedMessage', {count: funds.length})}
        </Text>
        {funds.map(({id, name}) => (
          <ListRow
            key={id}
            chevron
            icon="users"
            title={name}
            onPress={() => openMembers(id)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
