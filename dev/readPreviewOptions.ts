import * as v from 'valibot';
import { SAMPLE_NAMES } from './createSampleData';

function createNumberParameter(fallback: number): v.GenericSchema<string | undefined, number> {
  return v.pipe(v.optional(v.string(), String(fallback)), v.toNumber(), v.minValue(0));
}

const optionsSchema = v.object({
  sample: v.optional(v.picklist(SAMPLE_NAMES)),
  date: v.optional(v.pipe(v.string(), v.toDate())),
  speed: createNumberParameter(1),
  seed: v.optional(v.pipe(v.string(), v.toNumber())),
  camera: v.optional(v.picklist(['granted', 'denied', 'broken']), 'granted'),
  failedWrites: createNumberParameter(0),
  sharing: v.optional(v.picklist(['available', 'unavailable']), 'available'),
  insetTop: createNumberParameter(47),
  insetBottom: createNumberParameter(34),
});

export type PreviewOptions = v.InferOutput<typeof optionsSchema>;

/** Reads the URL parameters. `sample` is removed from the URL, so a reload keeps the data. */
export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(location.search);
  const filledParameters = [...parameters].filter(([, value]) => value !== '');
  parameters.delete('sample');
  history.replaceState(null, '', `?${parameters.toString()}`);
  return v.parse(optionsSchema, Object.fromEntries(filledParameters));
}
