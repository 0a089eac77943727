import type { FastifyRequest } from 'fastify';
import { ApiError } from './errors';

/** Reads the multipart field `file`, of at most `maxBytes` bytes. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
    if (!request.isMultipart()) {
        throw new ApiError('unsupported_media_type', 'the body must be multipart/form-data');
    }
    try {
        const part = await request.file({
            limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
        });
        if (part?.fieldname !== 'file') throw new Error('the field "file" is absent');
        return await part.toBuffer();
    } catch (cause) {
        if (cause instanceof request.server.multipartErrors.RequestFileTooLargeError) {
            throw new ApiError('payload_too_large', `file must have at most ${maxBytes} bytes`);
        }
        throw new ApiError('invalid_request', 'the body must hold one file in the field "file"', {
            cause,
        });
    }
}
