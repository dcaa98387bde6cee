import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash-es/isEqual.js';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useLeaveGuard } from './useLeaveGuard';
import { useStoreDispatch } from '../../store/hooks';
import { dismissToast, showToast } from '../../store/slices/toast';
import { editorTexts } from '../../texts/setup';

export type EditorForm<Values extends FieldValues, Parsed> = UseFormReturn<
  Values,
  unknown,
  Parsed
> & {
  /** Call it once the form is saved, before navigating away. */
  allowLeaving: () => void;
  /** Of `parsed`, the fields that the user changed, so that an edit undoes nobody else's. */
  changed: <T extends object>(parsed: T) => Partial<T>;
  /** Says what was added, and starts on the next record's name. */
  restart: (added: string, values: Values) => void;
  /** Nothing was entered since `restart`, so Save has only to close the form. */
  isFinished: boolean;
};

/**
 * A form that is checked as it is typed, and asks before its changes are dropped.
 * It reads `defaultValues` once, so mount it only when its record has arrived.
 */
export const useEditorForm = <Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): EditorForm<Values, Parsed> => {
  const form = useForm<Values, unknown, Parsed>({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues,
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const dispatch = useStoreDispatch();
  const [next, setNext] = useState<Values>();

  // Not inside the submit handler, whose end would overwrite the fresh state.
  useEffect(() => {
    if (next) {
      form.setFocus('name' as FieldPath<Values>);
      form.reset(next, { keepFieldsRef: true });
    }
  }, [form, next]);

  const restart = (added: string, values: Values): void => {
    dispatch(showToast({ tone: 'success', text: editorTexts.added(added) }));
    setNext(values);
  };
  // The field with the error can be out of sight. Errors come in the schema's order, so keep it the screen's.
  const handleSubmit: typeof form.handleSubmit = onValid =>
    form.handleSubmit(
      values => {
        dispatch(dismissToast());
        return onValid(values);
      },
      errors => {
        const [first] = Object.values(errors as Record<string, FieldError>);
        const text = editorTexts.notSaved(first?.message);
        dispatch(showToast({ tone: 'error', text }));
      },
    );
  const changed = <T extends object>(parsed: T): Partial<T> => {
    const [typed, first] = [form.getValues(), form.formState.defaultValues];
    return Object.fromEntries(
      Object.entries(parsed).filter(
        ([name]) => !isEqual(typed[name], first?.[name]),
      ),
    ) as Partial<T>;
  };
  const isFinished = next !== undefined && !form.formState.isDirty;
  return { ...form, handleSubmit, allowLeaving, changed, restart, isFinished };
};
