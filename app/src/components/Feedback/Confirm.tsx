import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { commonTexts, type Question } from '../../texts/common';
import { gaps } from '../../theme';
import { Button } from '../Button/Button';
import { Scroll } from '../Layout/Scroll';
import { AppText } from '../Text/AppText';
import { Heading } from '../Text/Heading';

type Confirm = (question: Question) => Promise<boolean>;

interface Asking {
  confirm: Confirm;
  withdraw: () => void;
}

const ConfirmContext = createContext<Asking>({
  confirm: () =>
    Promise.reject(new Error('useConfirm needs a ConfirmProvider.')),
  withdraw: () => {},
});

/** `await confirm(question)` is true for the confirm button only. */
export const useConfirm = (): Confirm => useContext(ConfirmContext).confirm;

/** Closes the open question, if there is one, as Cancel does. */
export const useWithdrawQuestion = (): (() => void) =>
  useContext(ConfirmContext).withdraw;

export const ConfirmProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const [open, setOpen] = useState<
    Question & { resolve: (confirmed: boolean) => void }
  >();
  const answer = (confirmed: boolean): void => {
    setOpen(undefined);
    open?.resolve(confirmed);
  };
  const withdraw = useLatestCallback(() => answer(false));
  const asking = useMemo(
    (): Asking => ({
      confirm: question =>
        new Promise(resolve => setOpen({ ...question, resolve })),
      withdraw,
    }),
    [withdraw],
  );

  return (
    <ConfirmContext value={asking}>
      {children}
      {open && (
        <Modal
          transparent
          statusBarTranslucent
          aria-label={open.title}
          onRequestClose={withdraw}
        >
          <View className="flex-1 items-center justify-center bg-inkDark/70 px-5 py-12">
            <View
              className="w-full max-w-[400px] shrink rounded-3xl border border-lineStrong bg-card p-5"
              style={gaps.small}
            >
              <Scroll tabIndex={undefined}>
                <Heading className="text-xl">{open.title}</Heading>
                {open.message ? (
                  <AppText className="mt-2 text-[15px] leading-[22px] text-muted">
                    {open.message}
                  </AppText>
                ) : null}
              </Scroll>
              <Button
                variant={open.danger ? 'danger' : 'main'}
                label={open.confirmLabel}
                onPress={() => answer(true)}
              />
              <Button
                variant="outline"
                label={open.cancelLabel ?? commonTexts.cancel}
                onPress={withdraw}
              />
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
};
