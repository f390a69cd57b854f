import { validate as isUuid } from 'uuid';

import { getPhotos } from './photoStore';
import { findDocument } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import type { HttpRequest, HttpResponse } from '../runtime/functionBuilder';

export async function getPhoto(
  context: ServerContext,
  request: HttpRequest,
  response: HttpResponse
): Promise<void> {
  const { id, size } = request.query;
  if (typeof id !== 'string' || !isUuid(id)) {
    response.status(400).type('text').send('Query parameter id must be a UUID');
    return;
  }

  const photo = await findDocument(context, getPhotos(context.firestore).doc(id));
  if (!photo) {
    response.status(404).type('text').send(`Photo ${id} does not exist`);
    return;
  }

  response
    .type('jpeg')
    .set('cache-control', 'private, max-age=31536000, immutable')
    .set('x-content-type-options', 'nosniff')
    .send(size === 'thumbnail' ? photo.thumbnail : photo.full);
}
