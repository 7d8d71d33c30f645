import {Module, type DynamicModule} from '@nestjs/common';
import {Config} from '../common/config.ts';
import {LocalCopies} from '../storage/local-copies.ts';
import {ReplyCache} from '../storage/reply-cache.ts';
import {CityData} from './city-data.ts';

@Module({})
export class ReadingModule {
  static using(config: Config): DynamicModule {
    return {
      module: ReadingModule,
      global: true,
      providers: [
        {provide: Config, useValue: config},
        {provide: ReplyCache, useValue: new ReplyCache(config.dataDir)},
        {provide: LocalCopies, useValue: new LocalCopies(config)},
        CityData,
      ],
      exports: [Config, LocalCopies, CityData],
    };
  }
}
