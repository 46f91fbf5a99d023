import { Body, Controller, Get, Post } from '@nestjs/common';
import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { Returns } from '../http/returns.decorator.ts';
import {
  type QuestionRequest,
  questionRequestSchema,
  type Quota,
  quotaSchema,
  type Reply,
  replySchema,
} from './assistant.schemas.ts';
import { AssistantService } from './assistant.service.ts';
import { QuotaService } from './quota.service.ts';

@Controller('assistant')
export class AssistantController {
  constructor(
    private readonly assistant: AssistantService,
    private readonly quotas: QuotaService,
  ) {}

  @Post()
  @Returns(replySchema)
  async askQuestion(
    @CurrentUser() user: SessionUser,
    @Body({ schema: questionRequestSchema }) request: QuestionRequest,
  ): Promise<Reply> {
    // The question is counted last, so a request that fails is not counted.
    const reply = await this.assistant.answerQuestion(request, user.isSubscriber);
    return { ...reply, quota: await this.quotas.countQuestion(user.id, request) };
  }

  @Get('quota')
  @Returns(quotaSchema)
  getQuota(@CurrentUser() user: SessionUser): Promise<Quota> {
    return this.quotas.getQuota(user.id);
  }
}
