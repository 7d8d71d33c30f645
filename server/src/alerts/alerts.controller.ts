import {
  apiErrorSchema,
  areaActivitySchema,
  areaQuerySchema,
  type AreaActivity,
  type AreaQuery,
} from '@city/contract';
import {Controller, Get, Query} from '@nestjs/common';
import {ApiDefaultResponse, ApiOkResponse} from '@nestjs/swagger';
import {AlertsService} from './alerts.service.ts';

@Controller('alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  @ApiOkResponse({standardSchema: areaActivitySchema})
  @ApiDefaultResponse({standardSchema: apiErrorSchema})
  activity(
    @Query({schema: areaQuerySchema}) query: AreaQuery,
  ): Promise<AreaActivity> {
    return this.alerts.activity(query);
  }
}
