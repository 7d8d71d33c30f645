import {Module, type DynamicModule} from '@nestjs/common';
import {AlertsModule} from './alerts/alerts.module.ts';
import type {Config} from './common/config.ts';
import {GeocodeModule} from './geocode/geocode.module.ts';
import {GovernmentModule} from './government/government.module.ts';
import {LayersModule} from './layers/layers.module.ts';
import {NewsModule} from './news/news.module.ts';
import {ReadingModule} from './reading/reading.module.ts';
import {ReportModule} from './report/report.module.ts';
import {StatusController} from './status/status.controller.ts';

@Module({
  imports: [
    GeocodeModule,
    ReportModule,
    LayersModule,
    GovernmentModule,
    NewsModule,
    AlertsModule,
  ],
  controllers: [StatusController],
})
export class AppModule {
  static using(config: Config): DynamicModule {
    return {module: AppModule, imports: [ReadingModule.using(config)]};
  }
}
