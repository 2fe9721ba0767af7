import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ErrorBanner} from '@components/molecules/ErrorBanner';
import {useAction} from '@hooks/useAction';
import {useConfirm} from '@hooks/useConfirm';
import {useFund, useFundSelector} from '@hooks/useFund';
import {selectSyncActivity} from '@store/funds/fundSelectors';
import {forgetFund} from '@store/funds/fundThunks';
import {useAppDispatch} from '@store/hooks';

/** Renders nothing unless the server has confirmed that the fund is gone. */
export function ForgetFundButton(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {run, isBusy, errorMessage} = useAction();
  const {fund} = useFund();
  const {isMissing} = useFundSelector(selectSyncActivity);

  async function removeFund(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('integrity.forget.title', {name: fund.name}),
      message: t('integrity.forget.message'),
      confirmLabel: t('integrity.forget.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await run(async () => {
        await dispatch(forgetFund(fund.id));
        navigation.navigate('Main', {screen: 'FundList'}, {pop: true});
      });
    }
  }

  if (!isMissing) {
    return null;
  }
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        variant="text"
        icon="trash"
        label={t('integrity.forget.action')}
        busy={isBusy}
        onPress={removeFund}
      />
    </>
  );
}
