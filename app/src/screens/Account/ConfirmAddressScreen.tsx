import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { useGoBack } from '../../navigation/hooks';
import { accountsApi } from '../../store/api/accounts';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectUser } from '../../store/selectors';
import { showToast } from '../../store/slices/toast';
import { accountTexts } from '../../texts/account';
import { AddressPage } from './AddressPage';
import { CodePage } from './CodePage';

const texts = accountTexts.confirm;

/** It can be put off, so that a slow or broken mail server keeps nobody from recording. */
export const ConfirmAddressScreen = (): ReactElement => {
  const dispatch = useStoreDispatch();
  const goBack = useGoBack();
  const email = useStoreSelector(state => selectUser(state)?.email ?? '');
  const [confirm] = accountsApi.useConfirmAddressMutation();
  const [send] = accountsApi.useSetAddressMutation();
  const [isCorrecting, setCorrecting] = useState(false);

  return isCorrecting || !email ? (
    <AddressPage
      title={texts.addressTitle}
      intro={email ? texts.addressIntro : texts.lost}
      email={email}
      onSend={send}
      onNext={() => setCorrecting(false)}
    />
  ) : (
    <CodePage
      title={texts.title}
      intro={texts.intro(email)}
      onCode={async code => {
        const answer = await confirm({ code });
        if (!answer.error) {
          dispatch(showToast({ tone: 'success', text: texts.done }));
          goBack();
        }
        return answer;
      }}
      onResend={() => send({ email })}
    >
      <Button
        variant="link"
        label={texts.correct}
        onPress={() => setCorrecting(true)}
      />
      <Button variant="link" label={texts.later} onPress={goBack} />
    </CodePage>
  );
};
