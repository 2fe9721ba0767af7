import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {Banner} from '@components/molecules/Banner';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {EmptyState} from '@components/molecules/EmptyState';
import {useFund} from '@hooks/useFund';
import {FundScreen} from '@screens/shared/FundScreen';
import {InviteCard} from './partials/InviteCard';
import {useInvite} from './useInvite';

export function Invite(): ReactElement {
  const {t} = useTranslation();
  const {fund, canManage, isArchived} = useFund();
  const invite = useInvite();
  return (
    <FundScreen
      title={t('invite.title')}
      subtitle={t('invite.subtitle', {name: fund.name})}
      banners={
        invite.errorMessage && (
          <Banner variant="error" message={invite.errorMessage} />
        )
      }
      footer={
        canManage && (
          <Button
            compact
            variant="text"
            label={t('invite.regenerate.action')}
            busy={invite.isRegenerating}
            onPress={invite.regenerateCode}
          />
        )
      }>
      {isArchived ? (
        <EmptyState
          icon="boxArchive"
          title={t('errors.request.archived')}
          message={t('invite.archivedMessage')}
        />
      ) : (
        <>
          <InviteCard code={invite.code} link={invite.link} />
          <ButtonRow>
            <Button
              variant="outline"
              icon="copy"
              label={t('common.copy')}
              onPress={invite.copyCode}
            />
            <Button
              icon="shareNodes"
              label={t('common.share')}
              onPress={invite.shareInvite}
            />
          </ButtonRow>
          <Text color="muted" align="center">
            {t('invite.notice')}
          </Text>
        </>
      )}
    </FundScreen>
  );
}
