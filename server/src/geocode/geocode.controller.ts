import {
  addressSchema,
  apiErrorSchema,
  geocodeQuerySchema,
  MISSING_PART_HEADER,
  missingPartSchema,
  NO_MATCH_HEADER,
  noMatchSchema,
  pointQuerySchema,
  type Address,
  type Point,
} from '@city/contract';
import {Controller, Get, Query, Res} from '@nestjs/common';
import {ApiDefaultResponse, ApiOkResponse} from '@nestjs/swagger';
import type {FastifyReply} from 'fastify';
import {GeocodeService} from './geocode.service.ts';

@Controller('geocode')
export class GeocodeController {
  constructor(private readonly geocoder: GeocodeService) {}

  @Get()
  @ApiOkResponse({
    standardSchema: addressSchema.array(),
    headers: {
      [NO_MATCH_HEADER]: {
        description: 'Why the list is empty',
        schema: {type: 'string', enum: noMatchSchema.options},
      },
      [MISSING_PART_HEADER]: {
        description: 'What the text lacks, if it is only part of an address',
        schema: {type: 'string', enum: missingPartSchema.options},
      },
    },
  })
  @ApiDefaultResponse({standardSchema: apiErrorSchema})
  async suggest(
    @Query({schema: geocodeQuerySchema}) {q}: {q: string},
    @Res({passthrough: true}) reply: FastifyReply,
  ): Promise<Address[]> {
    const {addresses, miss} = await this.geocoder.suggest(q);
    if (miss) {
      reply.header(NO_MATCH_HEADER, miss.noMatch);
    }
    if (miss?.missingPart) {
      reply.header(MISSING_PART_HEADER, miss.missingPart);
    }
    return addresses;
  }

  @Get('reverse')
  @ApiOkResponse({standardSchema: addressSchema})
  @ApiDefaultResponse({standardSchema: apiErrorSchema})
  nearest(@Query({schema: pointQuerySchema}) point: Point): Promise<Address> {
    return this.geocoder.nearest(point);
  }
}
