import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.ts';

const MAX_REPORTED_FIELD_COUNT = 50;

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: issues =>
      new ApiError('invalid_request', 'The request has invalid fields.', {
        fields: issues
          .slice(0, MAX_REPORTED_FIELD_COUNT)
          .map(({ path = [], message }) => ({ path: path.join('.'), message })),
      }),
  });
}
