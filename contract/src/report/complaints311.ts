import {partSchema} from './base.ts';

export const complaints311Schema = partSchema.meta({id: 'Complaints311'});
