import type { Language } from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ColorScheme } from '../device/DeviceComponents';

export interface Settings {
  appearance: ColorScheme | 'system';
  language: Language | 'system';
  isShakeEnabled: boolean;
}

const initialState: Settings = { appearance: 'system', language: 'system', isShakeEnabled: true };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
