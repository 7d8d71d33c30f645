import {combineSlices} from '@reduxjs/toolkit';
import type {z} from 'zod';
import {entitlementSchema} from '../services/billing/entitlement';
import {activePlaceSchema, activePlaceSlice} from './activePlace';
import {entitlementSlice} from './entitlement';
import {exportChoicesSchema, exportChoicesSlice} from './exportChoices';
import {layersSchema, layersSlice} from './layers';
import {settingsSchema, settingsSlice} from './settings';

export const slicesReducer = combineSlices(
  activePlaceSlice,
  entitlementSlice,
  exportChoicesSlice,
  layersSlice,
  settingsSlice,
);

export type AppState = ReturnType<typeof slicesReducer>;

/** Every slice is stored on the device, and read back through its schema. */
export const SLICE_SCHEMAS: {
  [Name in keyof AppState]: z.ZodType<AppState[Name]>;
} = {
  activePlace: activePlaceSchema,
  entitlement: entitlementSchema,
  exportChoices: exportChoicesSchema,
  layers: layersSchema,
  settings: settingsSchema,
};
