import {
  healthSchema,
  sourceInfoSchema,
  type Health,
  type SourceInfo,
} from '@city/contract';
import {Controller, Get} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {Config} from '../common/config.ts';
import {SOURCES} from '../datasets/catalogue.ts';
import {LocalCopies} from '../storage/local-copies.ts';

@Controller()
export class StatusController {
  constructor(
    private readonly config: Config,
    private readonly copies: LocalCopies,
  ) {}

  @Get('health')
  @ApiOkResponse({standardSchema: healthSchema})
  health(): Health {
    const {sample, exampleAddresses} = this.config;
    return {
      ready: this.copies.ready,
      sample,
      exampleAddresses,
      copies: this.copies.statuses(),
    };
  }

  @Get('sources')
  @ApiOkResponse({standardSchema: sourceInfoSchema.array()})
  sources(): SourceInfo[] {
    return sourceInfoSchema.array().parse(SOURCES);
  }
}
