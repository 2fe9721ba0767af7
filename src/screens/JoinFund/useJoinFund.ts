import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useAction, type Action} from '@hooks/useAction';
import {useCodeForm} from '@hooks/useCodeForm';
import {useOpenFund} from '@hooks/useOpenFund';
import {useRouteParams} from '@hooks/useRouteParams';
import type {FundPreview} from '@ledger/api';
import {CODE_LENGTH} from '@ledger/fields';
import {callServer} from '@store/callServer';
import {joinFund} from '@store/funds/fundThunks';
import {useAppDispatch} from '@store/hooks';

interface JoinFundState {
  code: string;
  codeError: string | undefined;
  isFromLink: boolean;
  /** Null unless it belongs to the code in the field. */
  preview: FundPreview | null;
  request: Action;
  changeCode(code: string): void;
  findFund(): void;
  confirmJoin(preview: FundPreview): void;
}

export function useJoinFund(): JoinFundState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openFund = useOpenFund();
  const linkParams = useRouteParams<'JoinFund'>();
  const form = useCodeForm();
  const request = useAction();
  const [lookup, setLookup] = useState<{code: string; preview: FundPreview}>();

  function changeCode(code: string): void {
    request.clearError();
    form.setCode(code);
  }

  const findFund = form.handleSubmit(({code}) =>
    request.run(async () => {
      Keyboard.dismiss();
      setLookup(undefined);
      const preview = await dispatch(
        callServer('joinFund', {code, step: 'preview'}),
      );
      setLookup({code, preview});
    }),
  );

  function confirmJoin({fundId}: FundPreview): Promise<void> {
    return request.run(async () => {
      await dispatch(joinFund(fundId, form.code));
      if (navigation.isFocused()) {
        openFund(fundId);
      }
    });
  }

  const previewLinkCode = useEffectEvent((code: string) => {
    changeCode(code.length > CODE_LENGTH ? '' : code);
    void findFund();
  });

  useEffect(() => {
    if (linkParams) {
      previewLinkCode(linkParams.code);
    }
  }, [linkParams]);

  return {
    code: form.code,
    codeError: form.errorMessage,
    isFromLink: linkParams !== undefined,
    preview: lookup?.code === form.code ? lookup.preview : null,
    request,
    changeCode,
    findFund,
    confirmJoin,
  };
}
