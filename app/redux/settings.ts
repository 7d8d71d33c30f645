import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {Units} from '../common/numbers';

export const settingsSchema = z.object({
  units: z.enum(['imperial', 'metric']).catch('imperial'),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    unitsChosen(settings, {payload}: PayloadAction<Units>) {
      settings.units = payload;
    },
  },
});

export const {unitsChosen} = settingsSlice.actions;
