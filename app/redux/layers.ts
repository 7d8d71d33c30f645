import {LAYER_KEYS, TIME_WINDOWS} from '@city/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const layersSchema = z.object({
  /** In the order in which they were turned on. */
  enabled: z.array(z.enum(LAYER_KEYS)).catch(['incidents', 'complaints311']),
  timeWindow: z.enum(TIME_WINDOWS).catch('7d'),
});
type LayerChoices = z.infer<typeof layersSchema>;

export const layersSlice = createSlice({
  name: 'layers',
  initialState: layersSchema.parse({}),
  reducers: {
    layersChosen: (
      choices,
      {payload}: PayloadAction<Partial<LayerChoices>>,
    ) => ({
      ...choices,
      ...payload,
    }),
  },
});

export const {layersChosen} = layersSlice.actions;
