import {SECTION_KINDS} from '@city/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const exportChoicesSchema = z.object({
  format: z.enum(['pdf', 'text']).catch('pdf'),
  sections: z.array(z.enum(SECTION_KINDS)).catch([...SECTION_KINDS]),
  everyRecord: z.boolean().catch(false),
});
export type ExportChoices = z.infer<typeof exportChoicesSchema>;

export const exportChoicesSlice = createSlice({
  name: 'exportChoices',
  initialState: exportChoicesSchema.parse({}),
  reducers: {
    exportChosen: (
      choices,
      {payload}: PayloadAction<Partial<ExportChoices>>,
    ) => ({...choices, ...payload}),
  },
});

export const {exportChosen} = exportChoicesSlice.actions;
