import {
  apiErrorSchema,
  LAYER_KEYS,
  layerQuerySchema,
  layerSchema,
  outlinesSchema,
  type Layer,
  type LayerKey,
  type LayerQuery,
  type Outlines,
} from '@city/contract';
import {Controller, Get, Param, Query} from '@nestjs/common';
import {ApiDefaultResponse, ApiOkResponse} from '@nestjs/swagger';
import {z} from 'zod';
import {LayersService} from './layers.service.ts';

const keySchema = z.enum(
  LAYER_KEYS,
  `The layer must be one of ${LAYER_KEYS.join(', ')}`,
);

@Controller()
export class LayersController {
  constructor(private readonly layers: LayersService) {}

  @Get('layers/:layer')
  @ApiOkResponse({standardSchema: layerSchema})
  @ApiDefaultResponse({standardSchema: apiErrorSchema})
  layer(
    @Param('layer', {schema: keySchema}) key: LayerKey,
    @Query({schema: layerQuerySchema}) query: LayerQuery,
  ): Promise<Layer> {
    return this.layers.layer(key, query);
  }

  @Get('outlines')
  @ApiOkResponse({standardSchema: outlinesSchema})
  @ApiDefaultResponse({standardSchema: apiErrorSchema})
  outlines(): Promise<Outlines> {
    return this.layers.outlines();
  }
}
