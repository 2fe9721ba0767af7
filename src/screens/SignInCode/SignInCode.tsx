import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Text} from '@components/atoms/Text';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {CodeField} from '@components/molecules/CodeField';
import {ScreenTemplate} from '@components/templates/ScreenTemplate';
import {useRouteParams} from '@hooks/useRouteParams';
import {useSignInCode} from './useSignInCode';

export function SignInCode(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {email} = useRouteParams<'SignInCode'>();
  const form = useSignInCode(email);
  const canResend = form.secondsUntilResend === 0;
  return (
    <ScreenTemplate
      title={t('signIn.code.title')}
      subtitle={t('signIn.code.subtitle')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('signIn.code.submit')}
          busy={form.isSigningIn}
          onPress={form.submitCode}
        />
      }>
      <Card>
        <Text color="muted">{t('signIn.code.instructions')}</Text>
        <Text variant="bodyStrong">{email}</Text>
      </Card>
      <CodeField
        autoFocus
        label={t('signIn.code.label')}
        hint={t('signIn.code.hint')}
        value={form.code}
        error={form.errorMessage}
        onChangeText={form.changeCode}
        onSubmitEditing={form.submitCode}
      />
      <ButtonRow>
        <Button
          compact
          variant="text"
          label={
            canResend
              ? t('signIn.code.resend')
              : t('signIn.code.resendIn', {seconds: form.secondsUntilResend})
          }
          disabled={!canResend}
          busy={form.isResending}
          onPress={form.resendCode}
        />
        <Button
          compact
          variant="text"
          label={t('signIn.code.changeAddress')}
          onPress={navigation.goBack}
        />
      </ButtonRow>
    </ScreenTemplate>
  );
}
