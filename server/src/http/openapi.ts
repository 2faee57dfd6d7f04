import {failureSchema} from '@douz/domain/contracts/failure';
import type {INestApplication} from '@nestjs/common';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';

const bearer = (description: string) =>
  ({type: 'http', bearerFormat: 'opaque', description}) as const;

/** Serves /openapi.json, generated from the contracts when it is first asked for. */
export function publishOpenApi(
  server: INestApplication,
  publicUrl: string,
): void {
  const outline = new DocumentBuilder()
    .setTitle('Douz')
    .setDescription(
      'Subscriptions and access cards for public sports facilities.',
    )
    .setVersion('1.0.0')
    .addServer(publicUrl)
    .addBearerAuth(bearer('A token from /auth.'), 'member')
    .addBearerAuth(bearer('A token from /staff/login.'), 'staff')
    .addBearerAuth(bearer('A gate key from the console.'), 'gate')
    .addGlobalResponse({
      status: 'default',
      description: 'A failure. Clients translate `code`.',
      standardSchema: failureSchema,
    })
    .build();
  SwaggerModule.setup(
    'openapi',
    server,
    () => SwaggerModule.createDocument(server, outline),
    {ui: false, raw: ['json'], jsonDocumentUrl: 'openapi.json'},
  );
}
