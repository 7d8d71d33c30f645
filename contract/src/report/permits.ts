import {partSchema} from './base.ts';

export const permitsSchema = partSchema.meta({id: 'Permits'});
