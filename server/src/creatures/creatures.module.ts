import { Module } from '@nestjs/common';
import { CreaturesController } from './creatures.controller.ts';
import { CreaturesRepository } from './creatures.repository.ts';
import { CreaturesService } from './creatures.service.ts';

@Module({ controllers: [CreaturesController], providers: [CreaturesRepository, CreaturesService] })
export class CreaturesModule {}
