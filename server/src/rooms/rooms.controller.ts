import { Body, Controller, Delete, Get, Param, Post } from '@nestjs/common';
import { z } from 'zod';
import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { Returns } from '../http/returns.decorator.ts';
import { type HostRequest, hostRequestSchema, type Room, roomSchema } from './rooms.schemas.ts';
import { RoomsService } from './rooms.service.ts';

function UuidParam(name: string): ParameterDecorator {
  return Param(name, { schema: z.uuid() });
}

@Controller('rooms')
export class RoomsController {
  constructor(private readonly service: RoomsService) {}

  @Post()
  @Returns(roomSchema)
  createRoom(
    @CurrentUser() user: SessionUser,
    @Body({ schema: hostRequestSchema }) request: HostRequest,
  ): Promise<Room> {
    return this.service.create(user, request);
  }

  @Get(':id')
  @Returns(roomSchema)
  getRoom(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.get(id, user.id);
  }

  @Post(':id/ready')
  @Returns(roomSchema)
  markReady(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.markReady(id, user.id);
  }

  @Post(':id/leave')
  @Returns(roomSchema)
  leaveRoom(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.leave(id, user.id);
  }

  @Post(':id/start')
  @Returns(roomSchema)
  startRoom(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.start(id, user.id);
  }

  @Post(':id/close')
  @Returns(roomSchema)
  closeRoom(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<Room> {
    return this.service.close(id, user.id);
  }

  @Post(':id/members/:userId/admit')
  @Returns(roomSchema)
  admitMember(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @UuidParam('userId') guestId: string,
  ): Promise<Room> {
    return this.service.admit(id, user.id, guestId);
  }

  @Delete(':id/members/:userId')
  @Returns(roomSchema)
  removeMember(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @UuidParam('userId') guestId: string,
  ): Promise<Room> {
    return this.service.remove(id, user.id, guestId);
  }
}
