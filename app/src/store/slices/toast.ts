import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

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
    dismissToast: () => null,
  },
});

export const { showToast, dismissToast } = toast.actions;
