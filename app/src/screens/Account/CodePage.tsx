import { zodResolver } from '@hookform/resolvers/zod';
import { codeSchema } from '@league/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Feedback/Notice';
import { TextField } from '../../components/Input/TextField';
import { accountTexts } from '../../texts/account';
import { AccountPage, type Answer } from './AccountPage';
import { CODE_FIELD } from './fields';
import { useRefusal } from './useRefusal';

const texts = accountTexts.code;

interface CodePageProps {
  title: string;
  intro: string;
  onCode: (code: string) => Promise<Answer>;
  onResend: () => Promise<Answer>;
  /** Further ways out, under the buttons. */
  children: ReactNode;
}

/** Asks for the six digits that were mailed. */
export const CodePage = ({
  title,
  intro,
  onCode,
  onResend,
  children,
}: CodePageProps): ReactElement => {
  const { refusal, attempt } = useRefusal();
  const [resending, setResending] = useState<'underWay' | 'done'>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(async ({ code }) => {
    setResending(undefined);
    await attempt(() => onCode(code));
  });
  const resend = async (): Promise<void> => {
    setResending('underWay');
    setResending((await attempt(onResend)) ? 'done' : undefined);
  };

  return (
    <AccountPage
      title={title}
      intro={intro}
      refusal={refusal}
      actions={
        <>
          {resending === 'done' && (
            <Notice tone="success" text={texts.resent} />
          )}
          <Button
            label={texts.next}
            busy={formState.isSubmitting}
            onPress={submit}
          />
          <Button
            variant="link"
            label={texts.resend}
            busy={resending === 'underWay'}
            onPress={resend}
          />
          {children}
        </>
      }
    >
      <TextField
        {...CODE_FIELD}
        control={control}
        autoFocus
        onSubmitEditing={submit}
      />
    </AccountPage>
  );
};
