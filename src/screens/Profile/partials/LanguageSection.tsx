import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldMessage} from '@components/atoms/FieldMessage';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {LANGUAGE_NAMES, LANGUAGES} from '@constants/languages';
import {useAction} from '@hooks/useAction';
import {
  selectLanguagePreference,
  type LanguagePreference,
} from '@store/app/appSlice';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {changeLanguage} from '@store/session/preferenceThunks';

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

export function LanguageSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectLanguagePreference);
  const {run, errorMessage} = useAction();
  return (
    <>
      <SectionHeading title={t('profile.language')} />
      <SegmentedControl<LanguagePreference>
        label={t('profile.language')}
        options={[
          {value: 'device', label: t('profile.deviceLanguage')},
          ...LANGUAGE_OPTIONS,
        ]}
        value={preference}
        onChange={language => run(() => dispatch(changeLanguage(language)))}
      />
      <FieldMessage error={errorMessage} />
    </>
  );
}
