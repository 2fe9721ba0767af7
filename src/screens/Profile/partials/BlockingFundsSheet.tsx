import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from '@components/atoms/Text';
import {ListRow} from '@components/molecules/ListRow';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {SPACING} from '@constants/theme';
import {useOpenFund} from '@hooks/useOpenFund';
import type {Fund} from '@ledger/documents/funds';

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
  const selectedFundId = useRef<string>(null);

  function selectFund(fundId: string): void {
    selectedFundId.current = fundId;
    onClose();
  }

  // On iOS this screen presents the sheet, so it is popped only after the sheet has closed.
  function openSelectedFund(): void {
    if (selectedFundId.current !== null) {
      openFund(selectedFundId.current, 'Members');
      selectedFundId.current = null;
    }
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('profile.deletion.blockedTitle')}
      onClose={onClose}
      onHidden={openSelectedFund}>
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
            onPress={() => selectFund(id)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
