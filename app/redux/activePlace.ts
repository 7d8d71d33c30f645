import {addressSchema, type Address} from '@city/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const activePlaceSchema = addressSchema.nullable();

/** The address whose report was opened last. */
export const activePlaceSlice = createSlice({
  name: 'activePlace',
  initialState: null as Address | null,
  reducers: {
    placeActivated: (_, {payload}: PayloadAction<Address | null>) => payload,
  },
});

export const {placeActivated} = activePlaceSlice.actions;
