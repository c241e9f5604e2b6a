import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../errors';

const MAX_IMAGE_MEGABYTES = 20;

const parseForm = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_IMAGE_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1000 },
}).single('image');

function translateFormError(error: unknown): ApiError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'image_too_large', `image must not exceed ${MAX_IMAGE_MEGABYTES} MB`, {
      maxMegabytes: MAX_IMAGE_MEGABYTES,
    });
  }
  return new ApiError(400, 'invalid_input', `The multipart form is malformed (${String(error)})`);
}

/** Parses a multipart form with one file, named `image`. Its text fields become `request.body`. */
export const receiveImage: RequestHandler = (request, response, next) => {
  void parseForm(request, response, (error: unknown) => next(error ? translateFormError(error) : undefined));
};

export function getUploadedImage(request: Request): Buffer {
  if (!request.file) throw new ApiError(400, 'invalid_input', 'The multipart form has no file named image');
  return request.file.buffer;
}
