import {partSchema} from './base.ts';

export const violationsSchema = partSchema.meta({id: 'Violations'});
