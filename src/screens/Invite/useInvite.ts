import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '@hooks/useAction';
import {useConfirm} from '@hooks/useConfirm';
import {useFund} from '@hooks/useFund';
import {useServices} from '@hooks/useServices';
import {useToast} from '@hooks/useToast';
import {callServer} from '@store/callServer';
import {useAppDispatch} from '@store/hooks';
import {createInviteLink} from '@utils/inviteLink';

interface InviteState {
  code: string;
  link: string;
  errorMessage: string | undefined;
  isRegenerating: boolean;
  copyCode(): void;
  shareInvite(): void;
  regenerateCode(): void;
}

export function useInvite(): InviteState {
  const {t} = useTranslation();
  const {clipboard, sharing} = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const {fund} = useFund();
  const shareAction = useAction('share');
  const regeneration = useAction();

  // The reply can arrive before the listener, and the revoked code must not be shared meanwhile.
  const [replacement, setReplacement] = useState<{
    oldCode: string;
    newCode: string;
  }>();
  const code =
    replacement?.oldCode === fund.inviteCode
      ? replacement.newCode
      : fund.inviteCode;
  const link = createInviteLink(code);

  function copyCode(): Promise<void> {
    return shareAction.run(async () => {
      await clipboard.copyText(code);
      showToast(t('common.copied'));
    });
  }

  function shareInvite(): Promise<void> {
    return shareAction.run(() =>
      sharing.shareText(t('invite.message', {name: fund.name, link, code})),
    );
  }

  async function regenerateCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invite.regenerate.title'),
      message: t('invite.regenerate.message'),
      confirmLabel: t('invite.regenerate.confirm'),
    });
    if (isConfirmed) {
      await regeneration.run(async () => {
        const {inviteCode} = await dispatch(
          callServer('regenerateCode', {fundId: fund.id}),
        );
        setReplacement({oldCode: fund.inviteCode, newCode: inviteCode});
        showToast(t('invite.regenerate.done'));
      });
    }
  }

  return {
    code,
    link,
    errorMessage: shareAction.errorMessage ?? regeneration.errorMessage,
    isRegenerating: regeneration.isBusy,
    copyCode,
    shareInvite,
    regenerateCode,
  };
}
