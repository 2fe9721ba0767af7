import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/molecules/Banner';
import {useFund, useFundSelector} from '@hooks/useFund';
import {selectChainStatus} from '@store/funds/integritySelectors';
import {AppScreen, type AppScreenProps} from './AppScreen';

/** The frame of a screen inside a fund. Its Broken banner cannot be dismissed. */
export function FundScreen({
  banners,
  ...screenProps
}: AppScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fund} = useFund();
  const isBroken = useFundSelector(selectChainStatus) === 'broken';
  return (
    <AppScreen
      {...screenProps}
      banners={
        isBroken ? (
          <>
            <Banner
              variant="alarm"
              message={t('navigation.broken')}
              onPress={() =>
                navigation.navigate('IntegrityReport', {fundId: fund.id})
              }
            />
            {banners}
          </>
        ) : (
          banners
        )
      }
    />
  );
}
