import {
  applyDecorators,
  Body,
  Controller,
  Delete,
  Get,
  Header,
  Param,
  Post,
} from '@nestjs/common';
import { z } from 'zod';
import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { Returns } from '../http/returns.decorator.ts';
import { type HostRequest, hostRequestSchema, type Room, roomSchema } from './rooms.schemas.ts';
import { RoomsService } from './rooms.service.ts';

/** `no-store` keeps trainer codes out of the phone's HTTP cache. */
function ReturnsRoom(): MethodDecorator {
  return applyDecorators(Returns(roomSchema), Header('cache-control', 'no-store'));
}

function UuidParam(name: string): ParameterDecorator {
  return Param(name, { schema: z.uuid() });
}

@Controller('rooms')
export class RoomsController {
  constructor(private readonly service: RoomsService) {}

  @Post()
  @ReturnsRoom()
  createRoom(
    @CurrentUser() user: SessionUser,
    @Body({ schema: hostRequestSchema }) request: HostRequest,
  ): Promise<Room> {
    return this.service.create(user, request);
  }

  @Get(':id')
  @ReturnsRoom()
  getRoom(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.get(id, user.id);
  }

  @Post(':id/ready')
  @ReturnsRoom()
  markReady(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.markReady(id, user.id);
  }

  @Post(':id/leave')
  @ReturnsRoom()
  leaveRoom(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.leave(id, user.id);
  }

  @Post(':id/start')
  @ReturnsRoom()
  startRoom(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.start(id, user.id);
  }

  @Post(':id/close')
  @ReturnsRoom()
  closeRoom(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.close(id, user.id);
  }

  @Post(':id/members/:userId/admit')
  @ReturnsRoom()
  admitMember(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @UuidParam('userId') guestId: string,
  ): Promise<Room> {
    return this.service.admit(id, user.id, guestId);
  }

  @Delete(':id/members/:userId')
  @ReturnsRoom()
  removeMember(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @UuidParam('userId') guestId: string,
  ): Promise<Room> {
    return this.service.remove(id, user.id, guestId);
  }
}
