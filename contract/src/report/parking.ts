import {partSchema} from './base.ts';

export const parkingSchema = partSchema.meta({id: 'Parking'});
