import { number, object, string } from 'yup';

import { createFormResolver } from './createFormResolver';

const schema = object({
  name: string().trim().min(2, 'tooShort').matches(/^\D+$/, 'hasDigit'),
  hours: object({ startMinute: number().min(0, 'negative') }),
});
const resolveValues = (values) => createFormResolver(schema)(values, undefined, { fields: {} });

describe('createFormResolver', () => {
  it('returns the values as the schema casts them', async () => {
    const result = await resolveValues({ name: ' Ana ', hours: { startMinute: '30' } });

    expect(result).toEqual({ values: { name: 'Ana', hours: { startMinute: 30 } }, errors: {} });
  });

  it('reports the first violation of each field at its path', async () => {
    const { errors } = await resolveValues({ name: '1', hours: { startMinute: -1 } });

    expect(errors).toMatchObject({
      name: { message: 'tooShort' },
      hours: { startMinute: { message: 'negative' } },
    });
  });
});
