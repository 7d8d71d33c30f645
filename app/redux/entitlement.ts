import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {
  NO_ENTITLEMENT,
  type Entitlement,
} from '../services/billing/entitlement';

/** The last entitlement that billing gave. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementLearned: (known, {payload}: PayloadAction<Entitlement>) =>
      shallowEqual(known, payload) ? known : payload,
  },
});

export const {entitlementLearned} = entitlementSlice.actions;
