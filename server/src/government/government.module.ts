import {Module} from '@nestjs/common';
import {GovernmentController} from './government.controller.ts';
import {GovernmentService} from './government.service.ts';

@Module({controllers: [GovernmentController], providers: [GovernmentService]})
export class GovernmentModule {}
