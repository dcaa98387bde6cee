import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, View } from 'react-native';
import { commonTexts, type Question } from '../../texts/common';
import { gaps } from '../../theme';
import { Button } from '../Button/Button';
import { Scroll } from '../Layout/Scroll';
import { AppText } from '../Text/AppText';
import { Heading } from '../Text/Heading';

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() =>
  Promise.reject(new Error('useConfirm needs a ConfirmProvider.')),
);

/** `await confirm(question)` is true for the confirm button only. */
export const useConfirm = (): Confirm => useContext(ConfirmContext);

export const ConfirmProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const [open, setOpen] = useState<
    Question & { resolve: (confirmed: boolean) => void }
  >();
  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (confirmed: boolean): void => {
    setOpen(undefined);
    open?.resolve(confirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Modal
          transparent
          statusBarTranslucent
          aria-label={open.title}
          onRequestClose={() => answer(false)}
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
                onPress={() => answer(false)}
              />
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
};
