import { z } from 'zod';

export interface Failure {
  /** Selects the message that the user sees: `errors.<code>`. */
  code: string;
  /** The HTTP status, or 0 when the failure did not come from the server. */
  status: number;
  /** Error codes by dotted field path, such as `records.0.widthMm`. */
  fields: Record<string, string[]>;
}

export class ApiError extends Error implements Failure {
  readonly code: string;
  readonly status: number;
  readonly fields: Record<string, string[]>;

  constructor(failure: Partial<Failure> & { code: string }, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = failure.code;
    this.status = failure.status ?? 0;
    this.fields = failure.fields ?? {};
  }
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.array(z.string())),
});

/** A body that the API did not write, such as a proxy's error page, gets the code `unknown`. */
export async function readApiError(response: Response): Promise<ApiError> {
  const { status } = response;
  const { data: body } = errorBodySchema.safeParse(await response.json().catch(() => null));
  return body
    ? new ApiError({ ...body, status }, body.message)
    : new ApiError({ code: 'unknown', status }, `HTTP ${status} came without an error body.`);
}

export function toFailure(error: unknown): Failure {
  return error instanceof ApiError
    ? { code: error.code, status: error.status, fields: error.fields }
    : { code: 'unknown', status: 0, fields: {} };
}
