import { applyDecorators, HttpCode, SerializeOptions } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';

/** Declares a 200 response for the OpenAPI file and strips the fields that `schema` lacks. */
export function Returns(schema: z.ZodType): MethodDecorator {
  // The serializer applies its schema to each element of an array.
  const elementSchema = schema instanceof z.ZodArray ? (schema.element as z.ZodType) : schema;
  return applyDecorators(
    HttpCode(200),
    ApiOkResponse({ standardSchema: schema }),
    SerializeOptions({ schema: elementSchema }),
  );
}

export function ReturnsNoContent(): MethodDecorator {
  return applyDecorators(HttpCode(204), ApiNoContentResponse());
}
