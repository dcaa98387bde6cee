import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastMessage {
  tone: 'success' | 'error' | 'info';
  text: string;
}

export const toast = createSlice({
  name: 'toast',
  initialState: null as ToastMessage | null,
  reducers: {
    showToast: (_, { payload }: PayloadAction<ToastMessage>) => ({
      ...payload,
    }),
    /** Given a toast, it leaves a newer one alone. */
    dismissToast: (
      shown,
      { payload }: PayloadAction<ToastMessage | undefined>,
    ) => (shown && payload && original(shown) !== payload ? shown : null),
  },
});

export const { showToast, dismissToast } = toast.actions;
