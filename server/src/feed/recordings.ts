import { formatSchema } from '@fcl/core/protocol/cricket';
import { genderSchema } from '@fcl/core/scorecard/cricsheetSchema';
import { recordingSchema } from '@fcl/core/scorecard/recording';
import { decoder } from '@fcl/server/db/decoder';
import { z } from 'zod';

/** A practice match was simulated, so it has no file to describe. */
const storedRecordingSchema = recordingSchema.extend({
  event: z.string().optional(),
  format: formatSchema.optional(),
  gender: genderSchema.optional(),
});

export const decodeRecording = decoder('ball-by-ball record', storedRecordingSchema);
