import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/Feedback/Notice';
import { AppleButton } from '../../device/AppleButton';
import { appleSignIn } from '../../device/appleSignIn';
import { accountsApi } from '../../store/api/accounts';
import { accountTexts } from '../../texts/account';

/** Apple's button, and why its sign-in failed. Backing out of Apple's sheet is no failure. */
export const AppleEntry = (): ReactElement => {
  const [signIn] = accountsApi.useSignInWithAppleMutation();
  const [refusal, setRefusal] = useState<string>();

  const start = async (): Promise<void> => {
    setRefusal(undefined);
    try {
      const credential = await appleSignIn.request();
      if (credential) {
        setRefusal((await signIn(credential)).error?.message);
      }
    } catch {
      setRefusal(accountTexts.signIn.appleFailed);
    }
  };

  return (
    <>
      <AppleButton onPress={start} />
      {refusal ? <Notice tone="error" text={refusal} /> : null}
    </>
  );
};
