import { decode } from "html-entities";
import { z } from "zod";

import { normalizeText } from "@domain/text/normalizeText";

// Any field can be absent, empty or of another type, so each schema falls back to "no value".

const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const PLACEHOLDER_TEXT = /^(null|undefined)?$/i;

export const objectSchema = z.record(z.string(), z.unknown());

export const textSchema = z
  .string()
  .transform((text) =>
    normalizeText(
      // Text that was escaped twice, such as "&amp;quot;", needs two passes.
      decode(decode(text))
        .replace(/<br\s*\/?>/gi, " ")
        .replace(HTML_TAG, ""),
    ),
  )
  .refine((text) => !PLACEHOLDER_TEXT.test(text))
  .nullable()
  .catch(null);

export const imageUrlSchema = z
  .string()
  .regex(/^(https:\/\/|data:image\/)/)
  .nullable()
  .catch(null);

const numericTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform((text) => Number(text.replace(",", ".")));

export const amountSchema = z
  .union([z.number(), numericTextSchema])
  .pipe(z.number().nonnegative())
  .nullable()
  .catch(null);
