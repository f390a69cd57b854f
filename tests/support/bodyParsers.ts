import express from 'express';

const options = {
  limit: '32mb',
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
};

/** The body parsing of Cloud Functions. */
export const bodyParsers = [express.json(options), express.raw(options)];
