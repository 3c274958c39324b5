import { expect, test } from 'vitest';
import { z } from 'zod';
import { decoder } from './decoder';

const decodeClocks = decoder('clocks', z.object({ pickSeconds: z.int(), bidSeconds: z.int().default(15) }));

test('a shape from before a field existed is upgraded', () => {
  expect(decodeClocks('{"pickSeconds":60}')).toEqual({ pickSeconds: 60, bidSeconds: 15 });
});

test('a damaged shape is refused, naming its kind and its field', () => {
  expect(() => decodeClocks('{"pickSeconds":"60"}')).toThrow(/stored clocks could not be read.*pickSeconds/s);
});
