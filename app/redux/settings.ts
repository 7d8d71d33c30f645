import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {Units} from '../common/numbers';

export const settingsSchema = z.object({
  units: z.enum(['imperial', 'metric']).catch('imperial'),
  onboarded: z.boolean().catch(false),
  locationDenied: z.boolean().catch(false),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    unitsChosen(settings, {payload}: PayloadAction<Units>) {
      settings.units = payload;
    },
    onboardingFinished(settings) {
      settings.onboarded = true;
    },
    locationAnswered(settings, {payload: allowed}: PayloadAction<boolean>) {
      settings.locationDenied = !allowed;
    },
  },
});

export const {unitsChosen, onboardingFinished, locationAnswered} =
  settingsSlice.actions;
