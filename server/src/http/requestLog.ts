import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** One line for each request, where Fastify would write two. */
export class RequestLog extends LogController {
  override incomingRequest(req: FastifyRequest): void {
    req.log.debug({ req }, 'Received');
  }

  override requestCompleted(err: Error | null | undefined, req: FastifyRequest, res: FastifyReply): void {
    req.log.info({ req, res, err: err ?? undefined, responseTime: res.elapsedTime }, 'Answered');
  }
}
