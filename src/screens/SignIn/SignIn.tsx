import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {FormTextField} from '@components/molecules/FormTextField';
import {ScreenTemplate} from '@components/templates/ScreenTemplate';
import {PrivacyPolicyButton} from '@screens/shared/PrivacyPolicyButton';
import {Introduction} from './partials/Introduction';
import {InviteHint} from './partials/InviteHint';
import {useSignIn} from './useSignIn';

export function SignIn(): ReactElement {
  const {t} = useTranslation();
  const {control, request, sendCode, canUseExistingCode, enterExistingCode} =
    useSignIn();
  // The field is in the footer so that the keyboard never covers it.
  return (
    <ScreenTemplate
      footer={
        <>
          <FormTextField
            control={control}
            name="email"
            label={t('signIn.emailLabel')}
            hint={t('signIn.emailHint')}
            error={request.errorMessage}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={sendCode}
          />
          <Button
            label={t('signIn.sendCode')}
            busy={request.isBusy}
            onPress={sendCode}
          />
          {canUseExistingCode && (
            <Button
              variant="text"
              label={t('signIn.haveCode')}
              onPress={enterExistingCode}
            />
          )}
        </>
      }>
      <InviteHint />
      <Introduction />
      <PrivacyPolicyButton />
    </ScreenTemplate>
  );
}
